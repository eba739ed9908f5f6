import { strings } from '../../strings';
import { Button } from '../Button';
import { Text } from '../Text';
import { present } from './present';
import { Sheet } from './Sheet';

interface Confirmation {
  title: string;
  body: string;
  /** The words on the button that cannot be undone. */
  action: string;
}

export async function confirm({ title, body, action }: Confirmation): Promise<boolean> {
  const answer = await present<true>((close) => (
    <Sheet
      title={title}
      actions={
        <>
          <Button kind="danger" label={action} onPress={() => close(true)} />
          <Button kind="secondary" label={strings.common.cancel} onPress={() => close()} />
        </>
      }
    >
      <Text tone="secondary">{body}</Text>
    </Sheet>
  ));
  return answer === true;
}
