// Why each permission is asked for, and what each obstacle costs the rider.

import type { Obstacle, PermissionStep } from '@stop-alarm/engine';
import { Platform } from 'react-native';
import type { IconName } from '../components/Icon';

interface Explanation {
  icon: IconName;
  title: string;
  why: string;
  /** What to answer in the system's prompt. */
  answer: string;
  /** The obstacles that its prompt can clear. */
  clears: Obstacle[];
}

const STEP_ORDER: PermissionStep[] = ['location', 'notifications', 'motion'];

export const EXPLANATIONS: Record<PermissionStep, Explanation> = {
  location: {
    icon: 'pin',
    title: 'Background location',
    why: 'The alarm uses your location to start when you walk into a station and to follow your ride, even when the app is closed. Your location is never stored and never leaves this phone.',
    answer:
      Platform.OS === 'android'
        ? 'Your phone asks twice. Choose “Precise” and “While using the app”, then “Allow all the time”.'
        : 'Your phone asks twice. Keep Precise on and choose “Allow While Using App”, then “Change to Always Allow”.',
    clears: ['location', 'preciseLocation', 'backgroundLocation'],
  },
  notifications: {
    icon: 'bell',
    title: 'Notifications',
    why: 'The alert is a banner over whatever you are doing, and a card on the lock screen shows how far you have to go. Neither makes a sound.',
    answer: 'Choose “Allow” when your phone asks.',
    clears: ['notifications'],
  },
  motion: {
    icon: 'motion',
    title: 'Motion and activity',
    why: 'Motion tells a running train from a waiting one where there is no signal. It also saves battery: no location is read while your phone lies still.',
    answer: 'Choose “Allow” when your phone asks.',
    clears: ['motion'],
  },
};

/** The steps that still have something to ask, in order. */
export function stepsToAsk(obstacles: Obstacle[]): PermissionStep[] {
  return STEP_ORDER.filter(step =>
    EXPLANATIONS[step].clears.some(obstacle => obstacles.includes(obstacle))
  );
}

export const COSTS: Record<Obstacle, { cause: string; cost: string }> = {
  locationOff: {
    cause: 'Location is turned off',
    cost: 'There is no automatic start and no alert until you turn it on.',
  },
  location: {
    cause: 'Location is not allowed',
    cost: 'There is no automatic start, and the alarm cannot follow a ride.',
  },
  preciseLocation: {
    cause: 'Precise location is off',
    cost: 'Stations cannot be told apart, so there is no automatic start and alerts can be missed.',
  },
  backgroundLocation: {
    cause: 'Background location is not allowed',
    cost: 'There is no automatic start. Tap “Start ride now” before each ride, or allow location all the time.',
  },
  geofencing: {
    cause: 'This phone cannot watch for stations',
    cost: 'There is no automatic start. Tap “Start ride now” before each ride.',
  },
  backgroundRefresh: {
    cause: 'Background App Refresh is off',
    cost: 'There is no automatic start while the app is closed.',
  },
  notifications: {
    cause: 'Notifications are off',
    cost: 'No banner or lock-screen card can appear. The phone still vibrates.',
  },
  motion: {
    cause: 'Motion is not allowed',
    // The accelerometer needs no permission. Android's wake on boarding does.
    cost:
      Platform.OS === 'ios'
        ? 'Alerts still work without it.'
        : 'A ride may be noticed later.',
  },
  batteryLimits: {
    cause: 'Battery use is limited',
    cost: 'Your phone may stop the alarm mid-ride. Set this app’s battery use to Unrestricted.',
  },
  hibernation: {
    cause: 'The app is paused when unused',
    cost: 'After a few months unopened, the alarm stops. Turn off “Pause app activity if unused”.',
  },
};
