// What the phone does outside the app: its lock screen, vibration, speech and
// location reads.

import type { Notice } from '@stop-alarm/engine';
import type { PropsWithChildren, ReactElement } from 'react';
import { APP_NAME } from '../../src/config/wording';
import { phone, useAlarmNow, usePhone } from '../rig';

function Notification({
  title,
  body,
  children,
}: PropsWithChildren<Notice>): ReactElement {
  return (
    <article className="notification">
      <div>
        <p className="sender">{APP_NAME}</p>
        <h3>{title}</h3>
        <p>{body}</p>
      </div>
      {children}
    </article>
  );
}

interface GaugeProps {
  label: string;
  value: string | number;
  active: boolean;
}

function Gauge({ label, value, active }: GaugeProps): ReactElement {
  return (
    <div className="gauge" role="group" aria-label={label}>
      <p className="muted">
        <span className={active ? 'lamp lit' : 'lamp'} />
        {label}
      </p>
      <p className={typeof value === 'number' ? 'figure' : undefined}>
        {value}
      </p>
    </div>
  );
}

export default function PhoneOutput(): ReactElement {
  const seen = usePhone();
  const ringing = useAlarmNow().ride.status === 'alerting';
  const { card, alerts, spoken } = seen;
  return (
    <>
      <section className="card lock-screen" aria-label="Lock screen">
        <h2 className="capitals">Lock screen</h2>
        {alerts.map(({ stationId, ...notice }) => (
          <Notification key={stationId} {...notice}>
            <button
              className="primary"
              onClick={() => phone.tapGotIt(stationId)}
            >
              Got it
            </button>
          </Notification>
        ))}
        {card && <Notification {...card} />}
        {!card && !alerts.length && (
          <p className="muted nothing">No notifications</p>
        )}
      </section>
      <section className="card gauges" aria-label="Phone activity">
        <Gauge label="Vibration pulses" value={seen.pulses} active={ringing} />
        <Gauge
          label="Location reads"
          value={seen.locationReads}
          active={seen.locating}
        />
        <Gauge
          label="Last spoken"
          value={spoken.length ? `“${spoken.at(-1)}”` : 'Nothing yet'}
          active={seen.speaking}
        />
      </section>
    </>
  );
}
