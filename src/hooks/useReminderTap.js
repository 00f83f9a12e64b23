import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useOverlay } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { useDefaultJournal, useJournalsQuery } from './useJournals';
import { useIsLocked } from './useLock';

/**
 * Opens the Recorder after a tap on the daily reminder, once the app is
 * unlocked. The home screen calls it, because it is mounted all session.
 */
export function useReminderTap() {
  const navigation = useNavigation();
  const { reminder } = useServices();
  const { closeModals } = useOverlay();
  const hasPendingTap = useStore(reminder.store, state => state.hasPendingTap);
  const isLocked = useIsLocked();
  const areJournalsLoaded = useJournalsQuery().isSuccess;
  const journalId = useDefaultJournal()?.id;

  useEffect(() => {
    if (!hasPendingTap || isLocked || !areJournalsLoaded) {
      return;
    }
    reminder.clearTap();
    const { routes } = navigation.getState();
    if (journalId && !routes.some(route => route.name === 'Recorder')) {
      closeModals();
      navigation.navigate('Recorder', { journalId });
    }
  }, [
    hasPendingTap,
    isLocked,
    areJournalsLoaded,
    journalId,
    navigation,
    reminder,
    closeModals,
  ]);
}
