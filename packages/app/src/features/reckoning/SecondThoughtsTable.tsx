import type { SecondThoughts } from '@foreword/domain/reckoning';
import type { FigureRow } from './parts/FigureTable';

import { strings } from '../../strings';
import { Text } from '../../ui/Text';
import { FigureTable } from './parts/FigureTable';
import { Section } from './parts/Section';
import { listLatestFirst, useOpenSelection } from './selection';
import { BRIER_DECIMALS, formatBrier, formatSignedBrier, subtractDisplayed } from './wording';

const words = strings.reckoning.secondThoughts;

const FORECASTERS = [
  { name: 'reader', tone: 'you' },
  { name: 'market', tone: 'market' },
] as const;

export function SecondThoughtsTable({ secondThoughts }: { secondThoughts: SecondThoughts }) {
  const openSelection = useOpenSelection();
  const { scores, first, final } = secondThoughts;

  const rows = FORECASTERS.map(({ name, tone }): FigureRow => {
    const title = words.titles[name];
    const [before, after] = [formatBrier(first[name]), formatBrier(final[name])];
    const explanation = words.explanations[name](before, after);
    return {
      name: title,
      header: <Text tone={tone}>{strings.reckoning.market.briers[name].label}</Text>,
      cells: [before, after, formatSignedBrier(subtractDisplayed(final[name], first[name], BRIER_DECIMALS))],
      onPress: () => openSelection({ title, explanation, dossiers: listLatestFirst(scores) }),
    };
  });

  return (
    <Section title={words.title} about={words.about} aside={words.aside(scores.length)}>
      <FigureTable columns={words.columns} rows={rows} />
    </Section>
  );
}
