import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';

/** Stops a playing memo when the screen that shows its controls is left. */
export function useStopPlaybackOnBlur() {
  const { playback } = useServices();
  useFocusEffect(
    useCallback(
      () => () => {
        playback.stop();
      },
      [playback],
    ),
  );
}
