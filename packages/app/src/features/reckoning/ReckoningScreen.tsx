import { strings } from '../../strings';
import { TabHeader } from '../../ui/headers';
import { Screen } from '../../ui/Screen';

export function ReckoningScreen() {
  return (
    <Screen>
      <TabHeader title={strings.common.tabs.Reckoning} subtitle={strings.common.appName} />
    </Screen>
  );
}
