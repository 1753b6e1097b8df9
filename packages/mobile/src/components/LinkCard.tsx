// A card that leads to another screen.

import type { ReactElement } from 'react';
import { phrase } from '../helpers/stationText';
import { useSurfaces } from '../hooks/useSurfaces';
import { LAYOUT } from '../theme';
import Caption from './Caption';
import type { CaptionProps } from './Caption';
import Icon from './Icon';
import Tappable from './Tappable';

interface Props extends CaptionProps {
  onPress(): void;
}

export default function LinkCard({ onPress, ...caption }: Props): ReactElement {
  const { card } = useSurfaces();
  return (
    <Tappable
      aria-label={phrase(caption.title, caption.detail)}
      onPress={onPress}
      style={[card, LAYOUT.row]}
    >
      <Caption {...caption} />
      <Icon name="forward" tone="outline" />
    </Tappable>
  );
}
