import type { Conflict } from './planRestore';

import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { outcomeName } from '../../../format/question';
import { useServices } from '../../../services/context';
import { strings } from '../../../strings';
import { space, themedStyles } from '../../../theme';
import { Badge } from '../../../ui/Badge';
import { Icon } from '../../../ui/Icon';
import { Column, Row, useSurfaces } from '../../../ui/layout';
import { Span, Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { describeVersion } from './describeVersion';

const words = strings.record.restore.conflicts;

export const CONFLICT_SIDES = ['phone', 'file'] as const;
export type ConflictSide = (typeof CONFLICT_SIDES)[number];

interface ConflictRowProps {
  conflict: Conflict;
  selectedSide: ConflictSide;
  onSelect: (side: ConflictSide) => void;
}

/** One question's two dossiers, each showing only the fields in which they differ. */
export function ConflictRow({ conflict, selectedSide, onSelect }: ConflictRowProps) {
  const styles = useStyles();
  const { question } = conflict.phone.dossier;
  const outcome = outcomeName(question);
  return (
    <Column inset gap="sm" style={styles.row}>
      <Column gap="xxs">
        <Text variant="cardTitle" numberOfLines={3}>
          {question.title}
        </Text>
        {outcome !== undefined && (
          <Text variant="caption" tone="muted">
            {outcome}
          </Text>
        )}
      </Column>
      <Column role="radiogroup" aria-label={question.title} gap="sm">
        {CONFLICT_SIDES.map((side) => (
          <VersionOption
            key={side}
            conflict={conflict}
            side={side}
            isSelected={side === selectedSide}
            onPress={() => onSelect(side)}
          />
        ))}
      </Column>
    </Column>
  );
}

interface VersionOptionProps {
  conflict: Conflict;
  side: ConflictSide;
  isSelected: boolean;
  onPress: () => void;
}

function VersionOption({ conflict, side, isSelected, onPress }: VersionOptionProps) {
  const styles = useStyles();
  const { dates } = useServices();
  const version = conflict[side];
  const otherVersion = side === 'phone' ? conflict.file : conflict.phone;
  const { updatedAt } = version.dossier;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[useSurfaces().control, styles.option, isSelected && styles.selected]}
    >
      <Icon glyph={isSelected ? CircleCheck : Circle} tone={isSelected ? 'you' : 'muted'} />
      <Column fill gap="xs">
        <Row spread wrap>
          <Text variant="bodyStrong" tone={isSelected ? 'you' : 'text'}>
            {words.sides[side]}
          </Text>
          {updatedAt > otherVersion.dossier.updatedAt && <Badge label={words.newer} />}
        </Row>
        {describeVersion(version, otherVersion, conflict.fields, dates).map(({ label, value }) => (
          <Text key={label} variant="detail" proportional numberOfLines={3}>
            <Span tone="muted">{label}: </Span>
            {value}
          </Text>
        ))}
        <Text variant="caption" tone="muted">
          {words.saved(dates.dayAndTime(updatedAt))}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { paddingTop: space.lg, paddingBottom: space.md },
  option: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, padding: space.md },
  selected: { borderColor: colours.you },
}));
