import type { Entry } from '@foreword/domain/dossier';
import type { PropsWithChildren, ReactNode } from 'react';
import type { FieldPath } from 'react-hook-form';

import { Overline } from '../../../ui/headings';
import { Column } from '../../../ui/layout';
import { ScrollTarget } from '../form/scrolling';

interface FieldSectionProps {
  name: FieldPath<Entry>;
  title: string;
  /** Shown to the right of `title`. */
  hint?: ReactNode;
}

/** A field under its visible label. A failed save scrolls to it by `name`. */
export function FieldSection({ name, title, hint, children }: PropsWithChildren<FieldSectionProps>) {
  return (
    <ScrollTarget name={name}>
      <Column gap="sm">
        <Overline title={title} aside={hint} />
        {children}
      </Column>
    </ScrollTarget>
  );
}
