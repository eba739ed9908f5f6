import { strings } from '../../strings';
import { TabHeader } from '../../ui/headers';
import { Screen } from '../../ui/Screen';

export function VaultScreen() {
  return (
    <Screen>
      <TabHeader title={strings.common.tabs.Vault} subtitle={strings.common.appName} />
    </Screen>
  );
}
