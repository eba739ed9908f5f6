import type { DraftKeeper } from './form/draftKeeper';

import { useStore } from '@nanostores/react';

import { useServices } from '../../services/context';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/fields';
import { Footer } from '../../ui/Screen';

/** The main action, always in reach above the keyboard, and why the store refused the last write. */
export function EditorFooter({ keeper, ...action }: { keeper: DraftKeeper; label: string; onPress: () => void }) {
  const { StickyView } = useServices().keyboard;
  const failure = useStore(keeper.$failure);
  return (
    <StickyView>
      <Footer>
        <FieldError message={failure} />
        <Button {...action} />
      </Footer>
    </StickyView>
  );
}
