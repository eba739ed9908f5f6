import { strings } from '../../strings';
import { PageHeader } from '../../ui/headers';
import { Screen } from '../../ui/Screen';

export function DossierScreen() {
  return (
    <Screen>
      <PageHeader title={strings.common.appName} />
    </Screen>
  );
}
