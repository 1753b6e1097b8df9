// Passes props that only a browser understands, such as a heading's level.

import { Platform } from 'react-native';

export function webOnly(props: Record<string, unknown>): object {
  return Platform.OS === 'web' ? props : {};
}
