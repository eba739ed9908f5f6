import type { PropsWithChildren } from 'react';
import type { Services } from '../../packages/app/src/services/services';

export function Workbench({ children }: PropsWithChildren<{ services: Services }>) {
  return <main style={{ display: 'flex', flex: 1, minWidth: 0 }}>{children}</main>;
}
