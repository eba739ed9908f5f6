import type { MonthFigures } from '@foreword/domain/reckoning';

import { strings } from '../../../strings';
import { Span } from '../../../ui/Text';
import { Section } from '../parts/Section';
import { listLatestFirst, useOpenSelection } from '../selection';
import { describeFigures } from '../wording';
import { MonthChart } from './MonthChart';
import { describeChange, formatMonth } from './wording';

const words = strings.reckoning.months;

const CHANGE_TONES = { lower: 'yes', higher: 'no', level: 'secondary' } as const;

export function MonthSection({ byMonth }: { byMonth: MonthFigures[] }) {
  const openSelection = useOpenSelection();

  function openMonth(figures: MonthFigures, index: number) {
    const summary = words.explanation(figures.scores.length, describeFigures(figures));
    const change = describeChange(byMonth, index);
    openSelection({
      title: formatMonth(figures.month),
      explanation: change ? `${summary} ${words.change(change.amount, change.baseline)}` : summary,
      dossiers: listLatestFirst(figures.scores),
    });
  }

  const latestChange = describeChange(byMonth, byMonth.length - 1);
  const aside = latestChange && (
    <>
      <Span tone={CHANGE_TONES[latestChange.direction]}>{latestChange.amount}</Span> {latestChange.baseline}
    </>
  );

  return (
    <Section title={words.title} about={words.about} aside={aside}>
      <MonthChart months={byMonth} onSelect={openMonth} />
    </Section>
  );
}
