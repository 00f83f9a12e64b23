import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { createStyleHook } from '../../theme';
import { Card, CaptionIcon, Text, Touchable } from '../common';
import { EntryStatusChip } from './EntryStatusChip';
import { MemoCaption } from './MemoNotice';
import { MemoPlayer } from './MemoPlayer';

/** An entry in a list. Other props go to its button. */
export function EntryCard({ entry, ...buttonProps }) {
  const styles = useStyles();
  const { formatDate, formatDuration, formatTime } = useFormatter();
  const { t } = useTranslation('entries');
  const isTranscribing = entry.status === 'transcribing';
  const hasMemoControls = Boolean(entry.memo) && !isTranscribing;
  const dateText = `${formatDate(entry.localDate, 'short')}, ${formatTime(entry.createdAt, entry.utcOffsetMinutes)}`;

  return (
    <Card style={styles.card}>
      <Touchable style={styles.button} {...buttonProps}>
        <View style={styles.metaRow}>
          <View style={styles.meta}>
            <CaptionIcon
              icon={entry.kind === 'voice' ? Mic : PenLine}
              color="textSecondary"
              size={15}
            />
            <Text
              variant="caption"
              color="textSecondary"
              style={styles.metaText}
            >
              {entry.durationSec
                ? `${dateText} · ${formatDuration(entry.durationSec)}`
                : dateText}
            </Text>
          </View>
          <EntryStatusChip entry={entry} />
        </View>
        {entry.previewText ? (
          <Text numberOfLines={2}>{entry.previewText}</Text>
        ) : null}
        {!entry.previewText && isTranscribing && (
          <>
            <View style={styles.placeholder} />
            <View style={[styles.placeholder, styles.shortPlaceholder]} />
          </>
        )}
        {!entry.previewText && !entry.memo && (
          <Text color="textSecondary">
            {t(entry.isUnreadable ? 'unreadable.preview' : 'emptyPreview')}
          </Text>
        )}
      </Touchable>
      {hasMemoControls && (
        <View style={styles.memo}>
          <MemoPlayer entry={entry} />
          {entry.memo.errorCode && <MemoCaption entry={entry} />}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  card: { padding: 0, boxShadow: 'none' },
  button: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  metaRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  meta: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  metaText: { flexShrink: 1 },
  placeholder: {
    height: 12,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  shortPlaceholder: { width: '58%', marginBottom: spacing.xs },
  memo: {
    gap: spacing.sm,
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: 14,
  },
}));
