import Leaf from 'lucide-react-native/icons/leaf';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, JournalIcon, Text } from '../../components/common';
import { JournalPill } from '../../components/journals/JournalPill';
import { useOverlay } from '../../context/OverlayContext';
import { getInkColor } from '../../services/pdf/bookStyles';
import { applyAlpha, createStyleHook } from '../../theme';

/** The PDF at a glance: its title page, its journal and what it holds. */
export function BookCard({ journal, journals, description, onSelect }) {
  const { t } = useTranslation('pdf');
  const styles = useStyles();
  const { showActionSheet } = useOverlay();
  const { entryCount, paperName } = description;

  function showJournals() {
    showActionSheet({
      title: t('chooseJournal'),
      actions: journals.map(item => ({
        leading: <JournalIcon journal={item} size={34} />,
        title: item.name || t('journals:unreadable.name'),
        isSelected: item.id === journal.id,
        onPress: () => onSelect(item.id),
      })),
    });
  }

  return (
    <Card style={styles.card}>
      <View
        aria-hidden
        style={[styles.cover, { backgroundColor: getInkColor(journal.color) }]}
      >
        <View style={styles.frame}>
          <Icon icon={Leaf} color="onColor" size={24} />
          <View style={styles.rule} />
        </View>
      </View>
      <View style={styles.details}>
        <JournalPill
          journal={journal}
          onPress={journals.length > 1 ? showJournals : undefined}
        />
        <Text variant="heading">
          {t('common:entryCount', { count: entryCount })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(`paper.${paperName}`)}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(
  ({ colors, isLargeText, shadows, spacing }) => ({
    card: {
      flexDirection: isLargeText ? 'column' : 'row',
      alignItems: isLargeText ? 'stretch' : 'center',
      gap: spacing.lg,
    },
    cover: {
      width: 88,
      height: 120,
      padding: 6,
      borderRadius: 3,
      borderTopRightRadius: spacing.sm,
      borderBottomRightRadius: spacing.sm,
      boxShadow: shadows.card,
    },
    frame: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      borderWidth: 1,
      borderColor: applyAlpha(colors.onColor, 0.55),
    },
    rule: { width: 20, height: 1.5, backgroundColor: colors.onColor },
    details: { flexShrink: 1, alignItems: 'flex-start', gap: 2 },
  }),
);
