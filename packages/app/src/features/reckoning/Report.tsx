import type { Reckoning } from '@foreword/domain/reckoning';

import { memo } from 'react';

import { Column } from '../../ui/layout';
import { CalibrationSection } from './calibration/CalibrationSection';
import { ConvictionTable } from './ConvictionTable';
import { HeadlineTiles } from './HeadlineTiles';
import { LeftOutLine } from './LeftOutLine';
import { MarketSection } from './market/MarketSection';
import { MonthSection } from './months/MonthSection';
import { SecondThoughtsTable } from './SecondThoughtsTable';
import { Standouts } from './Standouts';

/** Every section of a Reckoning that has at least one scored dossier. */
export const Report = memo(function Report({ reckoning }: { reckoning: Reckoning }) {
  const { overall, secondThoughts } = reckoning;
  return (
    <Column>
      <HeadlineTiles overall={overall} />
      <LeftOutLine leftOut={reckoning.leftOut} />
      <Column gap="md">
        <ConvictionTable byConviction={reckoning.byConviction} />
        <MonthSection byMonth={reckoning.byMonth} />
        <MarketSection againstMarket={reckoning.againstMarket} />
        <CalibrationSection
          bins={reckoning.calibration}
          confidence={reckoning.confidence}
          callsRight={overall.callsRight}
        />
        {secondThoughts && <SecondThoughtsTable secondThoughts={secondThoughts} />}
        <Standouts kind="bestCalls" scores={reckoning.bestCalls} />
        <Standouts kind="worstMisses" scores={reckoning.worstMisses} />
      </Column>
    </Column>
  );
});
