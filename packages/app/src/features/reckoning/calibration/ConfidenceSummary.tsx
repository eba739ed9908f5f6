import type { Confidence } from '@foreword/domain/reckoning';

import { StyleSheet } from 'react-native';

import { formatPercent } from '../../../format/numbers';
import { strings } from '../../../strings';
import { size } from '../../../theme';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { listDescending, useOpenSelection } from '../selection';

const words = strings.reckoning.confidence;

export function ConfidenceSummary({ confidence, callsRight }: { confidence: Confidence; callsRight: number }) {
  const openSelection = useOpenSelection();
  const { calls, expectedRight, excess } = confidence;

  function openCalls() {
    const dossiers = listDescending(calls, ({ reading }) => Math.abs(reading - 50));
    openSelection({ title: words.title, explanation: words.explanation, dossiers });
  }

  return (
    <Touchable onPress={openCalls} style={styles.summary}>
      <Text variant="prose">
        {words.summary(formatPercent(expectedRight), formatPercent(callsRight))} {words.findings[excess.finding]}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ summary: { minHeight: size.touch } });
