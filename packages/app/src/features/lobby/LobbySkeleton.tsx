import { StyleSheet } from 'react-native';
import { range } from 'es-toolkit';

import { strings } from '../../strings';
import { space, typeScale } from '../../theme';
import { Card, Row } from '../../ui/layout';
import { Bone, SkeletonRows } from '../../ui/Skeleton';
import { useCardWidth } from './ClosingSoon';
import { Section } from './sections';

export function LobbySkeleton() {
  const width = useCardWidth();
  return (
    <>
      <Section name="closingSoon" aside={strings.lobby.withinAWeek}>
        <Row inset style={styles.rail}>
          {range(3).map((index) => (
            <Card key={index} gap="md" style={{ width }}>
              <Bone width="44%" height={typeScale.caption.fontSize} />
              <Bone width="92%" height={typeScale.cardTitle.fontSize} />
              <Bone width="60%" height={typeScale.cardTitle.fontSize} />
              <Bone width="28%" />
              <Bone width="100%" height={space.xs} />
            </Card>
          ))}
        </Row>
      </Section>
      <Section name="mostTraded">
        <SkeletonRows count={3} />
      </Section>
      <Section name="biggestMoves">
        <SkeletonRows count={3} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  rail: { paddingTop: space.sm, overflow: 'hidden' },
});
