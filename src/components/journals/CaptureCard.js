import { useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActiveDates } from '../../hooks/useEntries';
import { useDefaultJournal } from '../../hooks/useJournals';
import { useToday } from '../../hooks/useToday';
import { createStyleHook } from '../../theme';
import { getWeekRange, listLocalDates } from '../../utils/localDate';
import { Card, Divider, IconButton, Text, WeekStrip } from '../common';

/** One-tap recording into the journal used last, above this week's activity. */
export function CaptureCard({ children }) {
  const styles = useStyles();
  const { t } = useTranslation('journals');
  const navigation = useNavigation();
  const journal = useDefaultJournal();
  const today = useToday();
  const week = getWeekRange(today);
  const activeDates = useActiveDates(week);

  return (
    <Card style={styles.card}>
      {journal && (
        <>
          <View style={styles.prompt}>
            <View style={styles.texts}>
              <Text variant="title">{t('capture.prompt')}</Text>
              <Text variant="caption" color="textSecondary" numberOfLines={2}>
                {t('capture.target', { name: journal.name })}
              </Text>
            </View>
            <IconButton
              icon={Mic}
              label={t('record')}
              variant="accent"
              size={56}
              onPress={() =>
                navigation.navigate('Recorder', { journalId: journal.id })
              }
            />
          </View>
          <Divider />
        </>
      )}
      <WeekStrip
        dates={listLocalDates(week)}
        activeDates={activeDates}
        selectedDate={today}
      />
      {children}
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  card: { gap: spacing.md },
  prompt: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
