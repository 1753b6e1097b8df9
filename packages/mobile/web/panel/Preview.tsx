// The preview's page: the ride's controls, the app in a phone-sized frame, and
// what the phone does outside the app.

import { useState } from 'react';
import type { CSSProperties, ReactElement } from 'react';
import App from '../../App';
import { APP_NAME } from '../../src/config/wording';
import { usePalette } from '../../src/context/PaletteContext';
import { BLACK, PALETTES, RADIUS, SIZE, SPACE } from '../../src/theme';
import { alarm } from '../rig';
import Guide from './Guide';
import PhoneOutput from './PhoneOutput';
import PhoneSettings from './PhoneSettings';
import RideControls from './RideControls';
import { useTrip } from './useTrip';
import './layout.css';
import './parts.css';

const variables = (prefix: string, tokens: object): CSSProperties =>
  Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [
      `--${prefix}${name}`,
      typeof value === 'number' ? `${value}px` : value,
    ])
  );

const METRICS = {
  ...variables('space-', SPACE),
  ...variables('radius-', RADIUS),
  ...variables('size-', SIZE),
};

function Panel({ onSetUp }: { onSetUp(): void }): ReactElement {
  const trip = useTrip();
  return (
    <>
      <Guide trip={trip} onSetUp={onSetUp} />
      <RideControls trip={trip} />
    </>
  );
}

export default function Preview(): ReactElement {
  const palette = usePalette();
  const dark = palette === PALETTES.dark;
  const colours = variables('', {
    ...palette,
    backdrop: dark ? BLACK : palette.fill,
    bezel: dark ? palette.rule : palette.ink,
  });
  // Reopening the app takes it to Home, wherever it had been left.
  const [launches, setLaunches] = useState(0);
  return (
    <div className="preview" style={{ ...METRICS, ...colours }}>
      <div className="column lead">
        <header className="masthead">
          <h1>{APP_NAME}</h1>
          <p className="muted">The real app, on a simulated phone and train.</p>
        </header>
        <Panel onSetUp={() => setLaunches(launches + 1)} />
      </div>
      <div className="handset">
        <main className="app">
          <App key={launches} alarm={alarm} />
        </main>
      </div>
      <div className="column">
        <PhoneOutput />
        <PhoneSettings />
      </div>
    </div>
  );
}
