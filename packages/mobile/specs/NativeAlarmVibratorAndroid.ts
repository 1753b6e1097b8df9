// The native module that vibrates as an alarm, which silent mode and Battery
// Saver let through. It is null on iOS.

import { TurboModuleRegistry } from 'react-native';
import type { TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Milliseconds off, on, off and so on, played once. */
  vibrate(pattern: number[]): void;
}

export default TurboModuleRegistry.get<Spec>('AlarmVibrator');
