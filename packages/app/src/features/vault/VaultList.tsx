import type { Question } from '@foreword/domain/market';
import type { PagedView } from '../../market/hooks';
import type { VaultEntry } from './shelving';

import { useMemo, useState } from 'react';
import { countBy, xor } from 'es-toolkit';

import { dotted } from '../../format/question';
import { standingOf } from '../../market/parts/badges';
import { FoldRow, ListHeading, MarketList } from '../../market/parts/lists';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { SettledRow, SiblingRow } from './rows';
import { shelveByDay } from './shelving';

/** "6 more outcomes · 2 Yes, 4 No" */
function describeFold(siblings: Question[]) {
  const counts = countBy(siblings, (question) => strings.market.result[standingOf(question)]);
  return dotted(strings.vault.moreOutcomes(siblings.length), strings.vault.tally(Object.entries(counts)));
}

export function VaultList({ questions, pages }: { questions: Question[]; pages: PagedView<Question> }) {
  const { dates } = useServices();
  const [openFolds, setOpenFolds] = useState<string[]>([]);
  const entries = useMemo(() => shelveByDay(questions, openFolds), [questions, openFolds]);

  function renderEntry({ item }: { item: VaultEntry }) {
    switch (item.kind) {
      case 'day':
        return <ListHeading title={dates.nearDay(item.day) ?? dates.weekday(item.day)} />;
      case 'question':
      case 'lead':
        return <SettledRow question={item.question} leadsFold={item.kind === 'lead'} />;
      case 'sibling':
        return <SiblingRow question={item.question} />;
      case 'fold':
        return (
          <FoldRow
            label={describeFold(item.siblings)}
            isOpen={item.isOpen}
            onPress={() => setOpenFolds(xor(openFolds, [item.key]))}
          />
        );
    }
  }

  return (
    <MarketList
      pages={pages}
      data={entries}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={renderEntry}
    />
  );
}
