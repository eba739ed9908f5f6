import type { PropsWithChildren } from 'react';
import type { Services } from '../../packages/app/src/services/services';

import { useWindowDimensions } from 'react-native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';

import { Drawer } from './Drawer';
import { Panel } from './Panel';
import { THEME_VARIABLES } from './theme';

import './workbench.css';

const NARROWEST_BENCH = 860;

// The panel's own client, which carries on while the app believes that it is offline.
const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
});

/** The page around the app: a phone-sized frame with the panel beside it, or in a narrow window a drawer. */
export function Workbench({ services, children }: PropsWithChildren<{ services: Services }>) {
  const isWide = useWindowDimensions().width >= NARROWEST_BENCH;
  const panel = <Panel services={services} />;

  return (
    <div className={isWide ? 'workbench wide' : 'workbench narrow'} style={THEME_VARIABLES}>
      <main className="phone">{children}</main>
      <aside className="tools" aria-label="Developer panel">
        <QueryClientProvider client={queryClient}>{isWide ? panel : <Drawer>{panel}</Drawer>}</QueryClientProvider>
      </aside>
    </div>
  );
}
