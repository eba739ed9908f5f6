import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ErrorBoundary } from 'react-error-boundary';

import { strings } from '../strings';
import { PageHeader } from '../ui/headers';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';

function StoppedScreen({ resetErrorBoundary }: FallbackProps) {
  const { screenFault, tryAgain, appName } = strings.common;
  return (
    <Screen>
      {useNavigation().canGoBack() && <PageHeader title={appName} />}
      <Notice icon={TriangleAlert} {...screenFault} action={{ label: tryAgain, onPress: () => resetErrorBoundary() }} />
    </Screen>
  );
}

/** A navigator's `screenLayout`: a fault in one screen leaves the others working. */
export const withBoundary = ({ children }: { children: ReactNode }) => (
  <ErrorBoundary FallbackComponent={StoppedScreen}>{children}</ErrorBoundary>
);
