import type { Fault, ServerFault } from '../market/commands';
import type { Send } from './control';

import { SERVER_FAULTS } from '../market/commands';
import { Section } from './controls';

const FAULTS: Record<ServerFault, { label: string; effect: string }> = {
  '429': { label: '429', effect: 'gets a 429' },
  '5xx': { label: '5xx', effect: 'gets a 5xx' },
  timeout: { label: 'Timeout', effect: 'goes unanswered' },
};

const HOPS = { server: 'App to server', exchange: 'Server to source' };

interface FaultControlsProps {
  injected: Fault | null;
  canReachSource: boolean;
  send: Send;
}

/** One fault at a time. Pressing the one that is on clears it. */
export function FaultControls({ injected, canReachSource, send }: FaultControlsProps) {
  const hops = canReachSource ? (['server', 'exchange'] as const) : (['server'] as const);

  return (
    <Section title="Inject a fault">
      {hops.map((at) => (
        <div key={at} className="hop" role="group" aria-label={HOPS[at]}>
          <span>{HOPS[at]}</span>
          {SERVER_FAULTS.map((fault) => {
            const { label, effect } = FAULTS[fault];
            const isOn = injected?.at === at && injected.fault === fault;
            const toggle = () =>
              isOn
                ? send({ type: 'clearFault' }, 'The fault is cleared.')
                : send({ type: 'fault', at, fault }, `Every request ${effect}. Press it again to stop.`);
            return (
              <button key={fault} className="button" aria-pressed={isOn} onClick={toggle}>
                {label}
              </button>
            );
          })}
        </div>
      ))}
    </Section>
  );
}
