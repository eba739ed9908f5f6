import { useState } from 'react';

import { strings } from '../../strings';
import { TextButton } from '../../ui/Button';
import { Overline } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';

const words = strings.question;

const FOLDED_LINES = 3;
/** Folding a shorter rule would save less room than the button takes. */
const LONGEST_UNFOLDED = 240;

export function ResolutionRule({ text, title = words.rule }: { text: string; title?: string }) {
  const [isExpanded, setExpanded] = useState(false);
  const canFold = text.length > LONGEST_UNFOLDED;
  return (
    <Column gap="xs">
      <Overline title={title} />
      <Text
        variant="prose"
        tone="secondary"
        selectable
        numberOfLines={canFold && !isExpanded ? FOLDED_LINES : undefined}
      >
        {text || words.noRule}
      </Text>
      {canFold && (
        <TextButton
          tone="text"
          label={isExpanded ? words.collapseRule : words.expandRule}
          aria-expanded={isExpanded}
          onPress={() => setExpanded(!isExpanded)}
        />
      )}
    </Column>
  );
}
