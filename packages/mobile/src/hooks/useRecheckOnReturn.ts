// Rereads permissions whenever the app comes to the front, since the rider may
// have changed them in the phone's settings.

import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAlarm } from '../context/AlarmContext';

export function useRecheckOnReturn(): void {
  const alarm = useAlarm();
  useEffect(() => {
    // The engine may have run for hours before any screen was mounted.
    alarm.recheck();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') alarm.recheck();
    });
    return () => subscription.remove();
  }, [alarm]);
}
