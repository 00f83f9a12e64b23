import { useNavigation } from '@react-navigation/native';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useOverlay } from '../../context/OverlayContext';
import { createStyleHook } from '../../theme';
import { IconSquare, Touchable } from '../common';
import { EntryCard } from './EntryCard';

// The left edge belongs to the swipe-back gesture.
const SWIPE_AREA = { left: -32 };

/**
 * An entry whose `actions` (from `useEntryActions`) are reached by a swipe, a
 * long press or the VoiceOver rotor.
 */
export function SwipeableEntryRow({ entry, actions }) {
  const styles = useStyles();
  const { t } = useTranslation('entries');
  const navigation = useNavigation();
  const { showActionSheet } = useOverlay();
  const swipeableRef = useRef(null);
  const wasDraggedRef = useRef(false);

  // The list recycles rows, and an open row must not pass to another entry.
  useEffect(() => {
    swipeableRef.current?.reset();
    wasDraggedRef.current = false;
  }, [entry.id]);

  const rowActions = [
    actions.canMove(entry) && {
      icon: FolderInput,
      title: t('move.title'),
      onPress: () => actions.showMoveSheet(entry),
    },
    {
      icon: Trash2,
      title: t('deletion.confirm'),
      isDestructive: true,
      onPress: () => actions.confirmDeletion(entry),
    },
  ].filter(Boolean);

  // The touch that drags a row must not also open it.
  function openEntry() {
    if (!wasDraggedRef.current) {
      navigation.navigate('EntryDetail', { entryId: entry.id });
    }
  }

  function renderSwipeActions() {
    return (
      <View aria-hidden style={styles.actions}>
        {rowActions.map(({ icon, title, isDestructive, onPress }) => (
          <Touchable
            key={title}
            aria-label={title}
            onPress={() => {
              swipeableRef.current.close();
              onPress();
            }}
          >
            <IconSquare
              icon={icon}
              tone={isDestructive ? 'danger' : 'accent'}
              size={52}
            />
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      hitSlop={SWIPE_AREA}
      onSwipeableOpenStartDrag={() => {
        wasDraggedRef.current = true;
      }}
      onSwipeableWillClose={() => {
        wasDraggedRef.current = false;
      }}
      renderRightActions={renderSwipeActions}
      childrenContainerStyle={styles.row}
    >
      <EntryCard
        entry={entry}
        onPress={openEntry}
        onLongPress={() => showActionSheet({ actions: rowActions })}
        accessibilityActions={rowActions.map(({ title }) => ({
          name: title,
          label: title,
        }))}
        onAccessibilityAction={({ nativeEvent }) => {
          rowActions
            .find(({ title }) => title === nativeEvent.actionName)
            .onPress();
        }}
      />
    </Swipeable>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 5,
    backgroundColor: colors.background,
  },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.lg,
  },
}));
