import type { Question } from '@foreword/domain/market';
import type { PagedView } from '../../market/hooks';
import type { VaultEntry } from './grouping';

import { useMemo, useReducer } from 'react';
import { countBy, xor } from 'es-toolkit';

import { dotted } from '../../format/question';
import { standingOf } from '../../market/parts/badges';
import { ListHeading, MarketList } from '../../market/parts/lists';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { groupByDay } from './grouping';
import { EventFold, EventLink, SettledRow, SiblingRow } from './rows';

/** "6 more outcomes · 2 Yes, 4 No" */
function describeFold(siblings: Question[]) {
  const counts = countBy(siblings, standingOf);
  const results = (['yes', 'no', 'void'] as const)
    .filter((result) => result in counts)
    .map((result) => ({ label: strings.market.result[result], count: counts[result] }));
  return dotted(strings.vault.moreOutcomes(siblings.length), strings.vault.tally(results));
}

export function VaultList({ questions, pages }: { questions: Question[]; pages: PagedView<Question> }) {
  const { dates } = useServices();
  const [openFoldKeys, toggleFold] = useReducer((keys: string[], key: string) => xor(keys, [key]), []);
  const entries = useMemo(() => groupByDay(questions, openFoldKeys), [questions, openFoldKeys]);

  function renderEntry({ item }: { item: VaultEntry }) {
    switch (item.kind) {
      case 'day':
        return <ListHeading title={dates.nearDay(item.day) ?? dates.weekday(item.day)} />;
      case 'question':
      case 'groupHeader':
        return <SettledRow question={item.question} isGroupHeader={item.kind === 'groupHeader'} />;
      case 'sibling':
        return <SiblingRow question={item.question} />;
      case 'fold':
        return (
          <EventFold
            foldKey={item.key}
            label={describeFold(item.siblings)}
            isOpen={item.isOpen}
            onToggle={toggleFold}
          />
        );
      case 'eventLink':
        return <EventLink eventId={item.eventId} />;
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
