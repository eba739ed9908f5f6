import { strings } from '../../strings';
import { PageHeader } from '../../ui/headers';
import { Screen } from '../../ui/Screen';

export function EventScreen() {
  return (
    <Screen>
      <PageHeader title={strings.common.appName} />
    </Screen>
  );
}
