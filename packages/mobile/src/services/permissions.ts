// The system's prompts, what is missing, and the Settings page that mends it.

import notifee, {
  AuthorizationStatus,
  IOSNotificationSetting,
} from '@notifee/react-native';
import type { Obstacle, Permissions, PermissionStep } from '@stop-alarm/engine';
import { Linking, Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
} from 'react-native-permissions';
import type { Permission } from 'react-native-permissions';
import StationWatcher from '../../specs/NativeStationWatcher';
import { ALERTS } from './notices';

const { ANDROID, IOS } = PERMISSIONS;
const onIos = Platform.OS === 'ios';

const LOCATION = onIos
  ? IOS.LOCATION_WHEN_IN_USE
  : ANDROID.ACCESS_COARSE_LOCATION;
const BACKGROUND = onIos
  ? IOS.LOCATION_ALWAYS
  : ANDROID.ACCESS_BACKGROUND_LOCATION;
const MOTION = onIos ? IOS.MOTION : ANDROID.ACTIVITY_RECOGNITION;

async function has(permission: Permission): Promise<boolean> {
  const status = await check(permission);
  // The phone has no such permission; or, of iOS location, Screen Time bars it.
  if (status === 'unavailable') return !onIos || permission === MOTION;
  return status === 'granted';
}

async function locationObstacles(): Promise<Obstacle[]> {
  if (!(await has(LOCATION))) return ['location'];
  const precise = onIos
    ? (await checkLocationAccuracy()) === 'full'
    : await has(ANDROID.ACCESS_FINE_LOCATION);
  const obstacles: Obstacle[] = precise ? [] : ['preciseLocation'];
  if (!(await has(BACKGROUND))) obstacles.push('backgroundLocation');
  return obstacles;
}

/** Off Android the channel is never blocked, and off iOS its settings are all on. */
async function bannersShow(): Promise<boolean> {
  const { authorizationStatus, ios } = await notifee.getNotificationSettings();
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    ![ios.alert, ios.lockScreen].includes(IOSNotificationSetting.DISABLED) &&
    !(await notifee.isChannelBlocked(ALERTS))
  );
}

const PROMPTS: Record<PermissionStep, () => Promise<unknown>> = {
  // Both systems offer background location only after while-in-use.
  async location() {
    await requestMultiple(
      onIos ? [LOCATION] : [ANDROID.ACCESS_FINE_LOCATION, LOCATION]
    );
    if (await has(LOCATION)) await request(BACKGROUND);
  },
  // Not react-native-permissions, which would register for remote push. The
  // sound permission is what lets a notification vibrate.
  notifications: () =>
    notifee.requestPermission({
      alert: true,
      sound: true,
      badge: false,
      carPlay: false,
    }),
  motion: () => request(MOTION),
};

/** iOS lists a permission in Settings only after it has been asked for. */
async function neverAsked(step: PermissionStep): Promise<boolean> {
  if (step !== 'notifications')
    return (await check(step === 'motion' ? MOTION : LOCATION)) === 'denied';
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
}

const isStep = (obstacle: string): obstacle is PermissionStep =>
  obstacle in PROMPTS;

export const permissions: Permissions = {
  async check() {
    const [system, location, banners, motion] = await Promise.all([
      StationWatcher.getObstacles() as Promise<Obstacle[]>,
      locationObstacles(),
      bannersShow(),
      has(MOTION),
    ]);
    // With location off, iOS calls the permission refused whatever it is.
    const masked = onIos && system.includes('locationOff');
    const obstacles = [...(masked ? [] : location), ...system];
    if (!banners) obstacles.push('notifications');
    if (!motion) obstacles.push('motion');
    return obstacles;
  },

  async request(step) {
    await PROMPTS[step]();
  },

  async openSettings(obstacle) {
    if (onIos && isStep(obstacle) && (await neverAsked(obstacle)))
      await PROMPTS[obstacle]();
    else if (!onIos && ['locationOff', 'geofencing'].includes(obstacle))
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    else
      await openSettings(
        obstacle === 'notifications' ? 'notifications' : 'application'
      );
  },
};
