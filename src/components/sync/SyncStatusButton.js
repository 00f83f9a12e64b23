import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSyncState } from '../../hooks/useSync';
import { MIN_TOUCH_SIZE } from '../../theme';
import { Touchable } from '../common';
import { SyncChip } from './SyncChip';

/** The sync status on Journals; Settings has the details. */
export function SyncStatusButton() {
  const navigation = useNavigation();
  return (
    useSyncState().status !== 'off' && (
      <Touchable
        onPress={() => navigation.navigate('Settings')}
        style={styles.target}
      >
        <SyncChip />
      </Touchable>
    )
  );
}

const styles = StyleSheet.create({
  // The margin keeps the touch target from making the heading's row taller.
  target: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginVertical: -10,
  },
});
