// The browser APIs that the browser's ports use and Node lacks. Import this before those ports.
import 'fake-indexeddb/auto';

import { vi } from 'vitest';

vi.stubGlobal('sessionStorage', { getItem: () => null, setItem() {} });
vi.stubGlobal('navigator', { storage: { estimate: async () => ({ quota: 8e9, usage: 1e6 }) } });
