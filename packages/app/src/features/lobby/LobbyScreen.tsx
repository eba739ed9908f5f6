import { strings } from '../../strings';
import { TabHeader } from '../../ui/headers';
import { Screen } from '../../ui/Screen';

export function LobbyScreen() {
  return (
    <Screen>
      <TabHeader title={strings.common.tabs.Lobby} subtitle={strings.common.appName} />
    </Screen>
  );
}
