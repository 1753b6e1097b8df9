// What the card and the alert look like to Notifee. Neither makes a sound.

import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
} from '@notifee/react-native';
import type { Notification } from '@notifee/react-native';
import type { AlertNotice, Notice } from '@stop-alarm/engine';
import { escape } from 'html-escaper';
import { Platform } from 'react-native';

export const CARD_ID = 'card';
export const GOT_IT = 'got-it';

/** Android's channel and iOS's category. */
export const ALERTS = 'alerts';

/**
 * An iOS notification vibrates only if it has a sound. Were this file missing
 * from the bundle, iOS would play its default tone.
 */
const SILENCE = 'silence.wav';

const ANDROID = {
  smallIcon: 'ic_notice',
  visibility: AndroidVisibility.PUBLIC,
  pressAction: { id: 'default' },
  // Opening the app from a notification leaves it up.
  autoCancel: false,
};

export const alertId = (stationId: string): string => `alert:${stationId}`;

/** Safe to repeat. A channel that names no sound is silent. */
export function declareKinds(): Promise<void> {
  if (Platform.OS === 'ios')
    return notifee.setNotificationCategories([
      {
        id: ALERTS,
        hiddenPreviewsShowTitle: true,
        // Not a foreground action, so it works on a locked phone.
        actions: [{ id: GOT_IT, title: 'Got it' }],
      },
    ]);
  return notifee.createChannels([
    { id: ALERTS, name: 'Next stop', importance: AndroidImportance.HIGH },
    {
      id: CARD_ID,
      name: 'Ride card',
      // Anything lower counts as silent, which lock screens hide by default.
      importance: AndroidImportance.DEFAULT,
      vibration: false,
      lights: false,
      badge: false,
    },
  ]);
}

/** Android reads a notification's words as HTML. */
function words({ title, body }: Notice): Notice {
  return Platform.OS === 'android'
    ? { title: escape(title), body: escape(body) }
    : { title, body };
}

export const cardFor = (notice: Notice): Notification => ({
  id: CARD_ID,
  ...words(notice),
  android: {
    ...ANDROID,
    channelId: CARD_ID,
    category: AndroidCategory.NAVIGATION,
    ongoing: true,
    onlyAlertOnce: true,
  },
  ios: {
    interruptionLevel: 'passive',
    foregroundPresentationOptions: {
      alert: false,
      banner: false,
      sound: false,
      list: true,
    },
  },
});

export const alertFor = (notice: AlertNotice, id: string): Notification => ({
  id,
  ...words(notice),
  data: { stationId: notice.stationId },
  android: {
    ...ANDROID,
    channelId: ALERTS,
    // Do Not Disturb lets alarms through unless told otherwise.
    category: AndroidCategory.ALARM,
    actions: [{ title: 'Got it', pressAction: { id: GOT_IT } }],
  },
  ios: {
    categoryId: ALERTS,
    threadId: ALERTS,
    interruptionLevel: 'timeSensitive',
    sound: SILENCE,
  },
});
