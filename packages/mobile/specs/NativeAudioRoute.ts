// The native module that says where speech would come out.

import { TurboModuleRegistry } from 'react-native';
import type { CodegenTypes, TurboModule } from 'react-native';

export type AudioDevice = {
  /** 'open' is anything others can hear: a speaker, a car, a television. */
  kind: 'wired' | 'bluetooth' | 'open';
  name: string;
};

export interface Spec extends TurboModule {
  getOutputs(): Promise<AudioDevice[]>;
  /** Starts the event. */
  listen(): void;

  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AudioRoute');
