import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PageTitle, StatusChip } from '../../components/common';
import { EntryStatusChip } from '../../components/entries/EntryStatusChip';
import { JournalPill } from '../../components/journals/JournalPill';
import { useFormatter } from '../../hooks/useFormatter';
import { createStyleHook } from '../../theme';

export function EntryHeading({ entry, journal, onMove }) {
  const styles = useStyles();
  const { t } = useTranslation('entries');
  const { formatDate, formatDuration, formatTime } = useFormatter();
  const { localDate, createdAt, utcOffsetMinutes, durationSec } = entry;

  return (
    <View style={styles.heading}>
      <PageTitle
        overline={`${formatDate(localDate, 'weekday')} · ${formatTime(createdAt, utcOffsetMinutes)}`}
        title={formatDate(localDate, 'long')}
      />
      <View style={styles.chips}>
        {journal && <JournalPill journal={journal} onPress={onMove} />}
        {entry.memo && <EntryStatusChip entry={entry} />}
        {!entry.memo && durationSec > 0 && (
          <StatusChip
            icon={Check}
            tone="success"
            label={t('transcribed', { duration: formatDuration(durationSec) })}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  heading: { gap: spacing.sm },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
}));
