import type { Evidence } from '@foreword/domain/reckoning';

import { StyleSheet } from 'react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';

import { strings } from '../../../strings';
import { Icon } from '../../../ui/Icon';
import { Card, Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { listConditions } from './verdict';

const words = strings.reckoning.market;

export function VerdictConditions({ lead }: { lead: Evidence }) {
  return (
    <>
      <Card gap="md">
        {listConditions(lead).map(({ isMet, title, detail }) => (
          <Row
            key={title}
            accessible
            role="group"
            aria-label={`${isMet ? words.conditions.met : words.conditions.unmet}: ${title}. ${detail}`}
            style={styles.condition}
          >
            <Icon glyph={isMet ? CircleCheck : CircleDashed} tone={isMet ? 'yes' : 'muted'} />
            <Column fill>
              <Text variant="bodyStrong">{title}</Text>
              <Text variant="detail" tone="muted">
                {detail}
              </Text>
            </Column>
          </Row>
        ))}
      </Card>
      <Text variant="detail" tone="muted">
        {words.caveat}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ condition: { alignItems: 'flex-start' } });
