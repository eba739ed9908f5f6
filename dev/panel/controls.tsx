import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';

import { iconSize } from '../../packages/app/src/theme/tokens';

export function Glyph({ of: Shape, size = 'md' }: { of: LucideIcon; size?: keyof typeof iconSize }) {
  return <Shape aria-hidden size={iconSize[size]} color="currentColor" strokeWidth={1.8} />;
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <section className="section" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}
