import type { Change } from 'diff';

import { useMemo } from 'react';
import { diffWordsWithSpace } from 'diff';

import { strings } from '../../../strings';
import { themedStyles } from '../../../theme';
import { Overline } from '../../../ui/headings';
import { Column } from '../../../ui/layout';
import { Span, Text } from '../../../ui/Text';
import { ResolutionRule } from '../../question/ResolutionRule';

/** Past this many changed words a rule has been rewritten, and a diff would be slow and no help. */
const MAX_EDIT_LENGTH = 400;

const labels = strings.editor.rule;

export function Rules({ original, changed }: { original: string; changed: string | null }) {
  return changed === null ? <ResolutionRule text={original} /> : <RuleComparison before={original} after={changed} />;
}

/** Both texts in full, each with the words that the other lacks highlighted. */
function RuleComparison({ before, after }: { before: string; after: string }) {
  const diff = useMemo(() => diffWordsWithSpace(before, after, { maxEditLength: MAX_EDIT_LENGTH }), [before, after]);
  return (
    <Column gap="lg">
      <RuleVersion title={labels.after} text={after} parts={diff?.filter(({ removed }) => !removed)} />
      <RuleVersion title={labels.before} text={before} parts={diff?.filter(({ added }) => !added)} />
    </Column>
  );
}

/** Shows `text` without highlights if `parts` is undefined. */
function RuleVersion({ title, text, parts }: { title: string; text: string; parts: Change[] | undefined }) {
  const styles = useStyles();
  const highlightedText = parts?.map(({ value, added, removed }, index) => {
    if (!added && !removed) return value;
    return (
      <Span key={index} tone="text" style={added ? styles.added : styles.removed}>
        {value}
      </Span>
    );
  });

  return (
    <Column gap="xs">
      <Overline title={title} />
      <Text variant="prose" tone="secondary" selectable>
        {highlightedText ?? text}
      </Text>
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  added: { backgroundColor: colours.marketTint, textDecorationLine: 'underline' },
  removed: { backgroundColor: colours.line, textDecorationLine: 'line-through' },
}));
