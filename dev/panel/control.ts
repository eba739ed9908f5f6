import type { Command, ControlState } from '../market/commands';

import { apiErrorSchema } from '@foreword/domain/market';

/** Sends a command, and shows `done` once it has taken effect. */
export type Send = (command: Command, done: string) => void;

async function callControl(query: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(`/control${query}`, init).catch(() => undefined);
  if (response?.ok) return response;
  const refusal = apiErrorSchema.safeParse(await response?.json().catch(() => undefined));
  throw new Error(refusal.data?.message ?? 'The stand-in does not answer. Is npm run dev still running?');
}

export async function readControlState(questionId: string | undefined): Promise<ControlState> {
  const response = await callControl(questionId ? `/?id=${encodeURIComponent(questionId)}` : '');
  return (await response.json()) as ControlState;
}

export async function sendCommand(command: Command): Promise<void> {
  await callControl('', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(command),
  });
}
