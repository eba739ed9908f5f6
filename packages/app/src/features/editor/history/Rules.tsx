import { useMemo } from 'react';
import { diffWordsWithSpace } from 'diff';

import { strings } from '../../../strings';
import { themedStyles } from '../../../theme';
import { Overline } from '../../../ui/headings';
import { Column } from '../../../ui/layout';
import { Span, Text } from '../../../ui/Text';
import { ResolutionRule } from '../../question/ResolutionRule';

/** Past this many changed words a rule has been rewritten, and marking them would be slow and no help. */
const MOST_EDITS = 400;

const words = strings.editor.rule;

export function Rules({ original, changed }: { original: string; changed: string | null }) {
  return changed === null ? <ResolutionRule text={original} /> : <RuleComparison before={original} after={changed} />;
}

/** Both texts in full, each with the words that the other lacks marked. */
function RuleComparison({ before, after }: { before: string; after: string }) {
  const styles = useStyles();
  const parts = useMemo(() => diffWordsWithSpace(before, after, { maxEditLength: MOST_EDITS }), [before, after]);

  const marked = (own: 'added' | 'removed', others: 'added' | 'removed') =>
    parts
      ?.filter((part) => !part[others])
      .map((part, index) => (
        <Span key={index} tone={part[own] ? 'text' : 'secondary'} style={part[own] && styles[own]}>
          {part.value}
        </Span>
      ));

  return (
    <Column gap="lg">
      <Column gap="xs">
        <Overline title={words.after} />
        <Text variant="prose" tone="secondary" selectable>
          {marked('added', 'removed') ?? after}
        </Text>
      </Column>
      <Column gap="xs">
        <Overline title={words.before} />
        <Text variant="prose" tone="secondary" selectable>
          {marked('removed', 'added') ?? before}
        </Text>
      </Column>
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  added: { backgroundColor: colours.marketTint, textDecorationLine: 'underline' },
  removed: { backgroundColor: colours.line, textDecorationLine: 'line-through' },
}));
