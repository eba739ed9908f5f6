import { useState } from 'react';

import { strings } from '../../strings';
import { TextButton } from '../../ui/Button';
import { Overline } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';

const words = strings.question;

const COLLAPSED_LINE_COUNT = 3;
/** Collapsing a shorter rule would save less space than the button takes. */
const MIN_COLLAPSIBLE_LENGTH = 240;

export function ResolutionRule({ text, title = words.rule }: { text: string; title?: string }) {
  const [isExpanded, setExpanded] = useState(false);
  const isCollapsible = text.length > MIN_COLLAPSIBLE_LENGTH;
  const isCollapsed = isCollapsible && !isExpanded;
  return (
    <Column gap="xs">
      <Overline title={title} />
      {/* Android drops the ellipsis from selectable text. */}
      <Text
        variant="prose"
        tone="secondary"
        selectable={!isCollapsed}
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
      >
        {isCollapsed ? text.replace(/\s+/g, ' ') : text || words.noRule}
      </Text>
      {isCollapsible && (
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
