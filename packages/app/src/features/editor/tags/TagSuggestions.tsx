import type { TagInput } from './tagInput';

import { useState } from 'react';

import { useServices } from '../../../services/context';
import { strings } from '../../../strings';
import { Row } from '../../../ui/layout';
import { AddChip } from './AddChip';
import { rankTagNames, suggestTags } from './suggestions';

export function TagSuggestions({ input, onSelect }: { input: TagInput; onSelect: (name: string) => void }) {
  const { dossiers } = useServices();
  const [rankedNames] = useState(() => rankTagNames(dossiers.$tags.get(), dossiers.$all.get()));
  const names = suggestTags(input, rankedNames);
  if (names.length === 0) return null;
  return (
    <Row wrap>
      {names.map((name) => (
        <AddChip
          key={name}
          label={name}
          accessibilityLabel={strings.editor.tags.suggestion(name)}
          onPress={() => onSelect(name)}
        />
      ))}
    </Row>
  );
}
