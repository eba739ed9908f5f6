import { writeFile } from 'node:fs/promises';

import { format, resolveConfig } from 'prettier';

import { gatherNotices, NOTICES_FILE } from './notices';

const style = { ...(await resolveConfig(NOTICES_FILE)), filepath: NOTICES_FILE };
await writeFile(NOTICES_FILE, await format(JSON.stringify(gatherNotices()), style));
