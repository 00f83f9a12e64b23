import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Lock from 'lucide-react-native/icons/lock';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Banner, CaptionIcon, IconButton, Text } from '../../components/common';
import { MAX_ENTRY_LENGTH } from '../../constants/limits';
import { useFormatter } from '../../hooks/useFormatter';
import { MIN_TOUCH_SIZE, createStyleHook } from '../../theme';
import { countCharacters } from '../../utils/text';
import { isEntryFull } from './entryLength';

const COUNTER_THRESHOLD = MAX_ENTRY_LENGTH * 0.9;

/** The save state, the length near its limit, and the entry's actions. */
export function EntryFooter({ draft, onMove, onDelete }) {
  const styles = useStyles();
  const { t } = useTranslation('entries');
  const { formatNumber } = useFormatter();
  const { entryId, body, saveState, hasContinuation } = useStore(draft.store);
  const characterCount = countCharacters(body);
  const isFull = isEntryFull(characterCount);
  const isFailed = saveState === 'failed';
  const limit = formatNumber(MAX_ENTRY_LENGTH);
  const isUnsaved = entryId === null && saveState === 'saved';

  return (
    <>
      {isFailed && (
        <Banner
          tone="danger"
          message={t('save.failedMessage')}
          action={{ label: t('common:tryAgain'), onPress: draft.flush }}
          style={styles.banner}
        />
      )}
      {!isFailed && (hasContinuation || isFull) && (
        <Banner
          message={t(hasContinuation ? 'length.continued' : 'length.full', {
            limit,
          })}
          style={styles.banner}
        />
      )}
      <View style={styles.row}>
        <CaptionIcon
          icon={isFailed ? CircleAlert : Lock}
          color="textSecondary"
          size={15}
        />
        <View style={styles.status}>
          <Text variant="caption" color="textSecondary">
            {t(isUnsaved ? 'save.empty' : `save.${saveState}`)}
          </Text>
          {characterCount >= COUNTER_THRESHOLD && (
            <Text variant="captionStrong" color="warning">
              {formatNumber(characterCount)} / {limit}
            </Text>
          )}
        </View>
        {onMove && (
          <IconButton
            icon={FolderInput}
            label={t('move.title')}
            onPress={onMove}
          />
        )}
        {onDelete && (
          <IconButton
            icon={Trash2}
            color="danger"
            label={t('deletion.confirm')}
            onPress={onDelete}
          />
        )}
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  banner: { marginTop: spacing.sm },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginLeft: spacing.xs,
    marginRight: -spacing.sm,
  },
  status: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
  },
}));
