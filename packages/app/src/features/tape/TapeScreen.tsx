import type { Side } from '@foreword/domain/market';
import type { ScreenProps } from '../../navigation/routes';
import type { Tape } from './useTape';

import { useState } from 'react';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { sideSchema } from '@foreword/domain/market';
import { formatSide } from '../../format/question';
import { useCachedQuestion } from '../../market/hooks';
import { ListHeading } from '../../market/parts/lists';
import { RefreshButton } from '../../market/parts/refreshing';
import { FreshnessBanner, MarketListState } from '../../market/parts/states';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { ChipRail, ChoiceChips } from '../../ui/Chips';
import { PageHeader } from '../../ui/headers';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { QuestionLine } from '../question/QuestionLine';
import { UpdatedTime } from '../question/UpdatedTime';
import { TapeFooter } from './TapeFooter';
import { TradeList } from './TradeList';
import { ColumnTitles, TradeRowsSkeleton } from './TradeRow';
import { useTape } from './useTape';

const words = strings.tape;

export function TapeScreen({ route }: ScreenProps<'Tape'>) {
  const { questionId } = route.params;
  const { dates } = useServices();
  const question = useCachedQuestion(questionId);
  const [side, setSide] = useState<Side>();
  const [isScrolled, setScrolled] = useState(false);
  // A refresh reloads the same number of pages from the top, so on a busy tape it could drop the rows being read.
  const tape = useTape({ questionId, side, isAutoRefreshPaused: isScrolled });

  const sideNames = question?.sideNames ?? null;
  const sideOptions = [
    { value: undefined, label: strings.common.all },
    ...sideSchema.options.map((value) => ({ value, label: formatSide(value, { sideNames }) })),
  ];

  function selectSide(nextSide: Side | undefined) {
    if (nextSide === side) return;
    setSide(nextSide);
    setScrolled(false);
  }

  return (
    <Screen>
      <PageHeader title={words.title}>
        <UpdatedTime of={tape} />
        <RefreshButton />
      </PageHeader>
      <FreshnessBanner of={tape} />
      {question && <QuestionLine question={question} />}
      <ChipRail>
        <ChoiceChips label={words.columns.side} options={sideOptions} value={side} onChange={selectSide} />
      </ChipRail>
      {tape.fetchedAt && !tape.isToday && <ListHeading title={dates.weekday(tape.fetchedAt)} />}
      <MarketListState
        key={side}
        of={tape}
        skeleton={
          <>
            <ColumnTitles />
            <TradeRowsSkeleton rowCount={12} />
          </>
        }
        empty={<EmptyTape tape={tape} side={side} />}
      >
        {(trades) => (
          <TradeList
            tape={tape}
            trades={trades}
            sideNames={sideNames}
            isScrolled={isScrolled}
            onScrolledChange={setScrolled}
          />
        )}
      </MarketListState>
    </Screen>
  );
}

function EmptyTape({ tape, side }: { tape: Tape; side: Side | undefined }) {
  if (tape.hasMore) {
    return (
      <>
        <ColumnTitles />
        <TapeFooter tape={tape} />
      </>
    );
  }
  return (
    <Notice
      icon={ReceiptText}
      title={tape.isToday ? words.empty.today : words.empty.earlierDay}
      body={side ? words.empty.filtered(strings.common.side[side]) : words.empty.unfiltered}
    />
  );
}
