import type { Switches } from '../browser/switches';

import { useStore } from '@nanostores/react';

import { $switches } from '../browser/switches';
import { Section } from './controls';

const SWITCHES: [keyof Switches, string][] = [
  ['isOffline', 'Go offline'],
  ['isCameraDenied', 'Deny camera'],
  ['isDiskFull', 'Fill the disk'],
  ['arePhotosDenied', 'Deny photos'],
];

export function PhoneSwitches() {
  const switches = useStore($switches);
  return (
    <Section title="The phone">
      <div className="switches">
        {SWITCHES.map(([name, label]) => (
          <label key={name}>
            <input
              type="checkbox"
              role="switch"
              checked={switches[name]}
              onChange={({ target }) => $switches.setKey(name, target.checked)}
            />
            {label}
          </label>
        ))}
      </div>
    </Section>
  );
}
