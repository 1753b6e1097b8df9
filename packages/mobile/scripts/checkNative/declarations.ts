// What each platform must be told before the alarm may work, and what keeps the
// rider's data on the phone.

import {
  captures,
  elements,
  IOS,
  MANIFEST,
  nameOf,
  read,
  readPlist,
} from './files';
import type { Problems } from './files';

const ANDROID_PERMISSIONS = {
  ACCESS_BACKGROUND_LOCATION: 'fences',
  ACCESS_COARSE_LOCATION: 'the location prompt',
  ACCESS_FINE_LOCATION: 'fences and fixes',
  ACTIVITY_RECOGNITION: 'the wake on boarding',
  FOREGROUND_SERVICE: 'the ride service',
  FOREGROUND_SERVICE_LOCATION: 'the ride service',
  POST_NOTIFICATIONS: 'the banner',
  RECEIVE_BOOT_COMPLETED: 're-arming',
  VIBRATE: 'the pulses',
  WAKE_LOCK: 'the ticks',
};

const ANDROID_ACTIONS = {
  BOOT_COMPLETED: 're-arming after a reboot',
  MY_PACKAGE_REPLACED: 're-arming after an update',
  TTS_SERVICE: 'finding a voice',
};

/** Each handler that react-native-permissions needs, and the text of its prompt. */
const IOS_PROMPTS = {
  LocationAccuracy: 'NSLocationWhenInUseUsageDescription',
  LocationAlways: 'NSLocationAlwaysAndWhenInUseUsageDescription',
  LocationWhenInUse: 'NSLocationWhenInUseUsageDescription',
  Motion: 'NSMotionUsageDescription',
};

const IOS_MODES = { audio: 'the voice', location: 'staying awake' };

const TIME_SENSITIVE = 'com.apple.developer.usernotifications.time-sensitive';

function permissionsIn(manifest: string, removed: boolean): string[] {
  return elements(manifest, 'uses-permission')
    .filter(each => (each.getAttribute('tools:node') === 'remove') === removed)
    .map(each => nameOf(each).replace(/^android\.permission\./, ''));
}

function* lacking(
  needed: Record<string, string>,
  declared: string[],
  file: string
): Problems {
  for (const [name, purpose] of Object.entries(needed))
    if (!declared.includes(name))
      yield `${file} lacks ${name}, needed for ${purpose}.`;
}

function* checkAndroid(): Problems {
  yield* lacking(ANDROID_PERMISSIONS, permissionsIn(MANIFEST, false), MANIFEST);
  const actions = elements(MANIFEST, 'action').map(action =>
    nameOf(action).replace('android.intent.action.', '')
  );
  yield* lacking(ANDROID_ACTIONS, actions, MANIFEST);

  const [service] = elements(MANIFEST, 'service');
  if (service?.getAttribute('android:foregroundServiceType') !== 'location')
    yield 'The ride service is not of the location type.';

  const [app] = elements(MANIFEST, 'application');
  if (
    app.getAttribute('android:allowBackup') !== 'false' ||
    !app.hasAttribute('android:dataExtractionRules')
  )
    yield 'Android would back up or transfer the saved stations.';

  const release = 'android/app/src/release/AndroidManifest.xml';
  if (!permissionsIn(release, true).includes('INTERNET'))
    yield `${release} does not remove INTERNET, which Notifee adds.`;
}

function* checkIos(): Problems {
  const plist = `${IOS}/Info.plist`;
  const info = readPlist<Record<string, string[] | string>>(plist);
  yield* lacking(IOS_MODES, [info.UIBackgroundModes ?? []].flat(), plist);

  const [handlers = ''] = captures(
    read('ios/Podfile'),
    /^setup_permissions\(([^)]*)/gm
  );
  for (const [handler, key] of Object.entries(IOS_PROMPTS)) {
    if (!handlers.includes(`'${handler}'`))
      yield `ios/Podfile does not set up ${handler}.`;
    if (!info[key]) yield `${plist} lacks ${key}.`;
  }

  const entitlements = `${IOS}/SubwayStopAlarm.entitlements`;
  if (!readPlist<Record<string, boolean>>(entitlements)[TIME_SENSITIVE])
    yield `${entitlements} lacks ${TIME_SENSITIVE}.`;
}

export function* checkDeclarations(): Problems {
  yield* checkAndroid();
  yield* checkIos();
}
