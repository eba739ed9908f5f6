import { strings } from '../../strings';
import { TabHeader } from '../../ui/headers';
import { Screen } from '../../ui/Screen';

export function DossiersScreen() {
  return (
    <Screen>
      <TabHeader title={strings.common.tabs.Dossiers} subtitle={strings.common.appName} />
    </Screen>
  );
}
