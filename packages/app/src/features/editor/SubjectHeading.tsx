import type { Dossier, Flag, Subject } from '@foreword/domain/dossier';
import type { Question } from '@foreword/domain/market';

import { flagsOf, stateOf } from '@foreword/domain/dossier';
import { toCalendarDate } from '@foreword/domain/time';
import { FlagBadges } from '../../dossiers/FlagBadges';
import { describeCloseTimes } from '../../format/closeTimes';
import { dotted, outcomeName } from '../../format/question';
import { StatusBadge } from '../../market/parts/badges';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

/** Each of the other flags has a callout that explains it. */
const BADGE_FLAGS: Flag[] = ['marketMoved', 'pastHorizon'];

interface SubjectHeadingProps {
  subject: Subject;
  dossier: Dossier | undefined;
  question: Question | undefined;
}

export function SubjectHeading({ subject, dossier, question }: SubjectHeadingProps) {
  const { dates, clock } = useServices();

  function describeCloseTime() {
    const hasEnded = dossier?.counterpointLockedAt || dossier?.unlisted || (question && question.status !== 'open');
    if (hasEnded || subject.closeTime === null) return undefined;
    return describeCloseTimes([subject.closeTime], clock.now(), dates.day);
  }

  const outcome = outcomeName(subject);
  // A bare "Yes" under the title would be read as the result.
  const subtitle = dotted(outcome !== strings.common.side.yes && outcome, describeCloseTime());

  return (
    <Column gap="xs">
      {dossier && <DossierBadges dossier={dossier} price={question?.yesPrice ?? null} />}
      <Text role="heading" variant="title">
        {subject.title}
      </Text>
      {subtitle !== '' && (
        <Text variant="detail" tone="secondary" proportional>
          {subtitle}
        </Text>
      )}
    </Column>
  );
}

function DossierBadges({ dossier, price }: { dossier: Dossier; price: number | null }) {
  const { dates, clock } = useServices();
  if (stateOf(dossier) === 'open') {
    const flags = flagsOf(dossier, price, toCalendarDate(clock.now())).filter((flag) => BADGE_FLAGS.includes(flag));
    return (
      flags.length > 0 && (
        <Row wrap>
          <FlagBadges flags={flags} />
        </Row>
      )
    );
  }

  const { settlement, question } = dossier;
  const result = settlement?.result ?? 'void';
  return (
    <Row wrap>
      <StatusBadge question={{ status: 'settled', result }} />
      <Text variant="caption" tone="muted">
        {dotted(result !== 'void' && question.sideNames?.[result], settlement && dates.fullDate(settlement.settledAt))}
      </Text>
    </Row>
  );
}
