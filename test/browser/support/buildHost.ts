import { fileURLToPath } from 'node:url';

import { buildBrowserHost } from '../../../dev/browser/built';

export const BUILT_HOST = fileURLToPath(new URL('../../../build/browser', import.meta.url));

export default () => buildBrowserHost(BUILT_HOST);
