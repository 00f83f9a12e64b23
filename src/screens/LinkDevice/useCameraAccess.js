import { useCallback, useEffect, useState } from 'react';
import { useAdapters } from '../../context/ServicesContext';

/** `access` is 'asking', 'granted', 'denied' or 'failed'. */
export function useCameraAccess() {
  const { appState, permissions } = useAdapters();
  const [access, setAccess] = useState('asking');
  const reportFailure = useCallback(() => setAccess('failed'), []);

  const requestAccess = useCallback(() => {
    permissions
      .request('camera')
      .then(
        isGranted => setAccess(isGranted ? 'granted' : 'denied'),
        reportFailure,
      );
  }, [permissions, reportFailure]);

  // Asked again on return from the Settings app.
  useEffect(() => {
    requestAccess();
    return appState.subscribe(state => state === 'active' && requestAccess());
  }, [appState, requestAccess]);

  return { access, requestAccess, reportFailure };
}
