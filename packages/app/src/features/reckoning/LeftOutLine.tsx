import type { LeftOut } from '@foreword/domain/reckoning';

import { StyleSheet } from 'react-native';

import { strings } from '../../strings';
import { size, space } from '../../theme';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { CountLink } from './parts/CountLink';
import { useOpenSelection } from './selection';

const words = strings.reckoning.leftOut;
const REASONS = ['open', 'void', 'afterClose'] as const;

export function LeftOutLine({ leftOut }: { leftOut: LeftOut }) {
  const openSelection = useOpenSelection();
  const reasons = REASONS.filter((reason) => leftOut[reason].length > 0);
  return (
    <Row wrap gap="md" role="group" aria-label={words.title} style={styles.line}>
      <Text variant="caption" tone="muted">
        {reasons.length > 0 ? words.title : words.nothing}
      </Text>
      {reasons.map((reason) => (
        <CountLink
          key={reason}
          label={words[reason].count(leftOut[reason].length)}
          onPress={() => openSelection({ ...words[reason], dossiers: leftOut[reason] })}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: size.touch, maxWidth: '100%', alignContent: 'center', rowGap: space.none },
});
