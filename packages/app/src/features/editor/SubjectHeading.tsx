import type { Dossier, Flag, Subject } from '@foreword/domain/dossier';

import { flagsOf, stateOf } from '@foreword/domain/dossier';
import { toCalendarDate } from '@foreword/domain/time';
import { FlagBadges } from '../../dossiers/FlagBadges';
import { dotted, outcomeName } from '../../format/question';
import { StatusBadge } from '../../market/parts/badges';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

/** The other flags need explaining, and have a callout each. */
const PLAIN_FLAGS: Flag[] = ['marketMoved', 'pastHorizon'];

interface SubjectHeadingProps {
  subject: Subject;
  dossier: Dossier | undefined;
  price: number | null;
}

export function SubjectHeading({ subject, dossier, price }: SubjectHeadingProps) {
  const { dates, clock } = useServices();
  const { closeTime } = subject;
  const closing =
    closeTime &&
    !dossier?.settlement &&
    strings.editor[Date.parse(closeTime) > clock.now() ? 'closes' : 'dueToClose'](dates.day(closeTime));
  const facts = dotted(outcomeName(subject), closing);

  return (
    <Column gap="xs">
      {dossier && <Standing dossier={dossier} price={price} />}
      <Text role="heading" variant="title">
        {subject.title}
      </Text>
      {facts !== '' && (
        <Text variant="detail" tone="secondary">
          {facts}
        </Text>
      )}
    </Column>
  );
}

function Standing({ dossier, price }: { dossier: Dossier; price: number | null }) {
  const { dates, clock } = useServices();
  if (stateOf(dossier) === 'open') {
    const flags = flagsOf(dossier, price, toCalendarDate(clock.now())).filter((flag) => PLAIN_FLAGS.includes(flag));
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
