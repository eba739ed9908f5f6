import type { PropsWithChildren, ReactNode } from 'react';

import { useStore } from '@nanostores/react';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useServices } from '../services/context';
import { strings } from '../strings';
import { Notice } from '../ui/Notice';
import { SkeletonRows } from '../ui/Skeleton';
import { showToast } from '../ui/Toast';

/** Keeps a store that has not opened from looking like an empty one. */
export function WhenDossiersReady({
  children,
  skeleton = <SkeletonRows />,
}: PropsWithChildren<{ skeleton?: ReactNode }>) {
  const { dossiers } = useServices();
  const status = useStore(dossiers.$status);
  if (status === 'ready') return children;
  if (status === 'loading') return skeleton;

  const words = strings.dossiers.unopened[status];
  const retry = {
    label: strings.common.tryAgain,
    onPress: () => void dossiers.load().catch(() => showToast(words.title)),
  };
  return <Notice icon={TriangleAlert} {...words} action={status === 'failed' ? retry : undefined} />;
}
