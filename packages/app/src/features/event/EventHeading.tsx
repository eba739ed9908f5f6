import type { Question } from '@foreword/domain/market';

import { StyleSheet } from 'react-native';

import { describeCloseTimes } from '../../format/closeTimes';
import { dotted } from '../../format/question';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { space } from '../../theme';
import { Overline } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { closingSpan } from './ranking';

/** Every outcome carries its event's title and category, so `sample` can be any of them. */
export function EventHeading({ sample, outcomes }: { sample: Question; outcomes: Question[] }) {
  const { dates, clock } = useServices();
  const closeTimes = closingSpan(outcomes);
  const isOpen = outcomes.some(({ status }) => status === 'open');
  return (
    <Column inset gap="xs" style={styles.heading}>
      <Text variant="caption" tone="muted">
        {dotted(
          sample.category,
          closeTimes.length > 0 && describeCloseTimes(closeTimes, clock.now(), dates.day),
          strings.common.source[sample.source],
        )}
      </Text>
      <Text role="heading" variant="title" style={styles.title}>
        {sample.eventTitle}
      </Text>
      <Overline
        title={strings.event.outcomes(outcomes.length)}
        aside={
          <Text variant="overline" tone="muted">
            {isOpen ? strings.event.priceColumns : strings.event.resultColumn}
          </Text>
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.xs },
  title: { marginBottom: space.md },
});
