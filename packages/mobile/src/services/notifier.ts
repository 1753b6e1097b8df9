// The lock-screen card, the alert banner and Got it, through Notifee.

import notifee, { EventType } from '@notifee/react-native';
import type { Event, Notification } from '@notifee/react-native';
import type { AlertNotice, Notifier } from '@stop-alarm/engine';
import LockScreen from '../../specs/NativeLockScreenAndroid';
import {
  cancelBackup,
  clearDeliveredBackups,
  isBackup,
  isExpiredBackup,
  scheduleBackup,
} from './backup';
import { alertFor, alertId, CARD_ID, cardFor, declareKinds } from './notices';

/**
 * Got it is the only action. A swipe counts as one, or the phone would vibrate
 * with no button left. So does opening a backup, since the app may have no
 * alert to show for it.
 */
const isGotIt = ({ type, detail }: Event): boolean =>
  type === EventType.ACTION_PRESS ||
  type === EventType.DISMISSED ||
  (type === EventType.PRESS && isBackup(detail.notification?.id));

export function createNotifier(): Notifier {
  let declared = false;

  async function declare(): Promise<void> {
    if (!declared) await declareKinds();
    declared = true;
  }

  async function show(notification: Notification): Promise<void> {
    await declare();
    await notifee.displayNotification(notification);
  }

  async function showAlert(notice: AlertNotice): Promise<void> {
    const id = alertId(notice.stationId);
    await show(alertFor(notice, id));
    LockScreen?.makeButtonDismiss(id);
  }

  return {
    showCard: notice => show(cardFor(notice)),
    hideCard: () => notifee.cancelNotification(CARD_ID),
    showAlert,
    // A notification replaces the one with the same id.
    rewordAlert: showAlert,
    hideAlert: stationId => notifee.cancelNotification(alertId(stationId)),
    async scheduleBackup(notice, at) {
      await declare();
      await scheduleBackup(notice, at);
    },
    cancelBackup,
    onGotIt(listener) {
      async function handleEvent(event: Event): Promise<void> {
        const { notification = {} } = event.detail;
        const stationId = notification.data?.stationId;
        if (typeof stationId !== 'string' || !isGotIt(event)) return;
        // Passed on, an earlier ride's Got it would use up this ride's alert.
        if (isExpiredBackup(notification)) await clearDeliveredBackups();
        else listener(stationId);
      }
      notifee.onForegroundEvent(handleEvent);
      // On Android a tap can start the process just to run this one.
      notifee.onBackgroundEvent(handleEvent);
    },
  };
}
