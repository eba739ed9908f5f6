import { BadSettings, readSettings } from '../settings';
import { openSources } from '../sources';
import { LIVE_SOURCE_PACE } from '../sources/pace';
import { isSound, probe } from './probe';
import { describeFinding } from './report';

async function main() {
  const pace = { ...LIVE_SOURCE_PACE, retries: 0 };
  let sound = true;
  for (const source of openSources({ settings: readSettings(process.env), clock: Date, pace })) {
    console.log(source.name);
    for await (const finding of probe(source, Date)) {
      console.log(describeFinding(finding));
      sound &&= isSound(finding);
    }
    await source.close();
  }
  console.log(sound ? '\nEvery call worked, and no record was skipped.' : '\nA call failed or skipped records.');
  process.exitCode = sound ? 0 : 1;
}

main().catch((error: unknown) => {
  if (!(error instanceof BadSettings)) throw error;
  console.error(error.message);
  process.exitCode = 1;
});
