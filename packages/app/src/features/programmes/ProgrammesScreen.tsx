import { strings } from '../../strings';
import { TabHeader } from '../../ui/headers';
import { Screen } from '../../ui/Screen';

export function ProgrammesScreen() {
  return (
    <Screen>
      <TabHeader title={strings.common.tabs.Programmes} subtitle={strings.common.appName} />
    </Screen>
  );
}
