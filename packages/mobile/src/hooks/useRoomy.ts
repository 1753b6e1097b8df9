// Whether there is room for ornaments beside the text, at the rider's text size.

import { useWindowDimensions } from 'react-native';
import { ROOMY_WIDTH } from '../theme';

export function useRoomy(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= ROOMY_WIDTH;
}
