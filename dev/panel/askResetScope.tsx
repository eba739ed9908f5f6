import { Button } from '../../packages/app/src/ui/Button';
import { present } from '../../packages/app/src/ui/sheets/present';
import { Sheet } from '../../packages/app/src/ui/sheets/Sheet';
import { Text } from '../../packages/app/src/ui/Text';

/** Resolves with undefined if the sheet is dismissed. */
export const askResetScope = () =>
  present<'market' | 'marketAndDossiers'>((close) => (
    <Sheet
      title="Delete the dossiers too?"
      actions={
        <>
          <Button kind="danger" label="Reset and delete them" onPress={() => close('marketAndDossiers')} />
          <Button kind="secondary" label="Reset and keep them" onPress={() => close('market')} />
        </>
      }
    >
      <Text tone="secondary">
        The questions, switches and faults go back to how they began, which withdraws any result that you set. Deleting
        every dossier and draft in this browser cannot be undone.
      </Text>
    </Sheet>
  ));
