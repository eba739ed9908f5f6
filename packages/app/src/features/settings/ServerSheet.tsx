import { useState } from 'react';
import { useMutation } from '@tanstack/react-query';

import { usePreference } from '../../preferences/usePreference';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/fields';
import { Overline } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/sheets/Sheet';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/Toast';
import { checkServer } from './serverAddress';
import { useChangePreferences } from './useChangePreferences';

const words = strings.settings.server;
const MAX_ADDRESS_LENGTH = 500;

export function ServerSheet({ onDone }: { onDone: () => void }) {
  const { marketServer } = useServices();
  const change = useChangePreferences();
  const ownAddress = usePreference('serverAddress');
  const [input, setInput] = useState(ownAddress ?? marketServer.defaultAddress);
  const check = useMutation({ mutationFn: (text: string) => checkServer(marketServer, text), networkMode: 'always' });

  async function saveAddress(address: string, message?: string) {
    // The built-in address is not stored, so that a later release can move it.
    if (!(await change({ serverAddress: address === marketServer.defaultAddress ? null : address }))) return;
    onDone();
    if (message) showToast(message);
  }

  // `onSuccess` is not called once the sheet has been closed or the address changed.
  const submit = () =>
    check.mutate(input, {
      onSuccess(result) {
        if ('address' in result) void saveAddress(result.address, words.connected(result.seriesCount));
      },
    });

  return (
    <Sheet
      title={words.title}
      actions={
        <>
          <Button label={check.isPending ? words.checking : words.check} disabled={check.isPending} onPress={submit} />
          {ownAddress !== null && (
            <Button
              kind="secondary"
              label={words.useDefault}
              onPress={() => void saveAddress(marketServer.defaultAddress)}
            />
          )}
        </>
      }
    >
      <Column gap="sm">
        <Overline title={words.address} />
        <TextField
          label={words.address}
          placeholder={words.example}
          value={input}
          onChangeText={(text) => {
            setInput(text);
            check.reset();
          }}
          onSubmitEditing={submit}
          error={check.data && 'error' in check.data ? words.errors[check.data.error] : undefined}
          maxLength={MAX_ADDRESS_LENGTH}
          inputMode="url"
          enterKeyHint="go"
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
        />
      </Column>
      <Text variant="detail" tone="muted">
        {words.about}
      </Text>
    </Sheet>
  );
}
