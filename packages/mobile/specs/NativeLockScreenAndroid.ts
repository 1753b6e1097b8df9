// The native module that makes Got it work on a locked phone. From Android 12
// Notifee's buttons open an activity, which needs unlocking. It is null on iOS.

import { TurboModuleRegistry } from 'react-native';
import type { TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Rewires a Notifee notification's one button to report a swipe instead. */
  makeButtonDismiss(notificationId: string): void;
}

export default TurboModuleRegistry.get<Spec>('LockScreen');
