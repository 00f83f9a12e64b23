import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { createStyleHook } from '../../theme';
import { Card, Icon, IconSquare, JournalIcon, Text } from '../common';

export function JournalGrid({ journals }) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {journals.map(journal => (
        <View key={journal.id} style={styles.cell}>
          <JournalTile journal={journal} />
        </View>
      ))}
      <View style={styles.cell}>
        <NewJournalTile />
      </View>
    </View>
  );
}

function JournalTile({ journal }) {
  const styles = useStyles();
  const { t } = useTranslation('journals');
  const navigation = useNavigation();
  const name = journal.isUnreadable ? t('unreadable.name') : journal.name;
  const details = [
    t('common:entryCount', { count: journal.entryCount }),
    journal.isReadOnly && t('readOnly.label'),
  ].filter(Boolean);

  return (
    <Card
      aria-label={[name, ...details].join(', ')}
      onPress={() =>
        navigation.navigate('JournalDetail', { journalId: journal.id })
      }
      style={styles.tile}
    >
      <View style={styles.iconRow}>
        <JournalIcon journal={journal} />
        {journal.isReadOnly && (
          <Icon icon={Lock} color="textSecondary" size={18} />
        )}
      </View>
      <View>
        <Text variant="title" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {details.join('\n')}
        </Text>
      </View>
    </Card>
  );
}

function NewJournalTile() {
  const styles = useStyles();
  const { t } = useTranslation('journals');
  const navigation = useNavigation();
  const { journals } = useServices();
  const limitQuery = useQuery({
    queryKey: ['local', 'canCreateJournal'],
    queryFn: () => journals.canCreateJournal(),
  });
  const isAtLimit = limitQuery.data === false;

  async function openEditorOrPaywall() {
    // The cached answer may still be loading, or predate the last write.
    const { data: canCreateJournal } = await limitQuery.refetch();
    if (canCreateJournal === false) {
      navigation.navigate('Paywall', { reason: 'journalLimit' });
    } else {
      navigation.navigate('JournalEditor');
    }
  }

  return (
    <Card
      aria-label={t('newJournal')}
      onPress={openEditorOrPaywall}
      style={[styles.tile, styles.newTile]}
    >
      <IconSquare icon={Plus} size={44} />
      <View>
        <Text variant="label" color="accentStrong">
          {t('newJournal')}
        </Text>
        {isAtLimit && (
          <Text variant="caption" color="textSecondary">
            {t('limitReached')}
          </Text>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, isLargeText, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { width: isLargeText ? '100%' : '50%', padding: spacing.md / 2 },
  tile: {
    flexGrow: 1,
    minHeight: 138,
    justifyContent: 'space-between',
    gap: spacing.lg,
  },
  iconRow: { flexDirection: 'row', justifyContent: 'space-between' },
  newTile: {
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.background,
    boxShadow: 'none',
  },
}));
