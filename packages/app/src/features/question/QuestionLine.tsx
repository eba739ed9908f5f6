import type { Question } from '@foreword/domain/market';

import { StyleSheet } from 'react-native';

import { space } from '../../theme';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { getOutcomeSubtitle } from './wording';

/** The line stays pinned above a list, so a long title is truncated. The outcome is separate and stays visible. */
const MAX_LINE_COUNT = 2;

/** Identifies the question at the top of its Depth and Tape screens. */
export function QuestionLine({ question }: { question: Question }) {
  const outcome = getOutcomeSubtitle(question);
  return (
    <Row wrap inset style={styles.line}>
      <Text variant="detail" tone="secondary" proportional numberOfLines={MAX_LINE_COUNT}>
        {question.title}
      </Text>
      {outcome ? (
        <Text variant="control" proportional numberOfLines={MAX_LINE_COUNT}>
          {outcome}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({ line: { rowGap: space.none, paddingBottom: space.sm } });
