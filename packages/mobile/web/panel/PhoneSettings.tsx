// Stands in for the phone's own settings: where sound goes, how each permission
// prompt is answered, and whether storage works.

import type { AudioOutput, PermissionStep } from '@stop-alarm/engine';
import { useEffect, useRef, useState } from 'react';
import type { ComponentProps, ReactElement } from 'react';
import { alarm, FIRST_OUTPUT, phone, usePhone } from '../rig';
import { PERMISSION_STEPS } from '../trips';
import Segmented from './Segmented';

const NAMES: Record<PermissionStep, string> = {
  location: 'Background location',
  notifications: 'Notifications',
  motion: 'Motion',
};

/** The phone's controls cannot be read back, so each keeps its own value. */
function Setting<T>(props: ComponentProps<typeof Segmented<T>>): ReactElement {
  const [value, setValue] = useState(props.value);
  function handleChange(next: T): void {
    setValue(next);
    props.onChange(next);
  }
  return <Segmented {...props} value={value} onChange={handleChange} />;
}

export default function PhoneSettings(): ReactElement {
  const section = useRef<HTMLElement>(null);
  const opened = usePhone().openedSettings.length;
  // The app's "Open Settings" leads here.
  useEffect(() => {
    if (opened) section.current?.focus();
  }, [opened]);

  return (
    <section
      ref={section}
      tabIndex={-1}
      className="card settings"
      aria-label="Phone settings"
    >
      <h2 className="capitals">Phone settings</h2>
      <Setting<AudioOutput>
        label="Sound"
        options={[
          ['headphones', 'Earbuds'],
          ['speaker', 'Speaker'],
        ]}
        value={FIRST_OUTPUT}
        onChange={phone.setAudioOutput}
      />
      {PERMISSION_STEPS.map(step => (
        <Setting<'grant' | 'refuse'>
          key={step}
          label={NAMES[step]}
          options={[
            ['grant', 'Grant'],
            ['refuse', 'Refuse'],
          ]}
          value="grant"
          onChange={answer => {
            phone.setPermission(step, answer);
            void alarm.recheck();
          }}
        />
      ))}
      <Setting<boolean>
        label="Storage"
        options={[
          [false, 'Works'],
          [true, 'Fails'],
        ]}
        value={false}
        onChange={writes => phone.failStorage({ writes })}
      />
    </section>
  );
}
