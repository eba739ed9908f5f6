import type { PropsWithChildren } from 'react';
import type { DimensionValue } from 'react-native';

import { View } from 'react-native';
import { range } from 'es-toolkit';

import { strings } from '../strings';
import { radius, space, themedStyles, typeScale } from '../theme';
import { Column, Row, useSurfaces } from './layout';

/** One grey block, where a word or figure will be. */
export function Bone({ width, height = typeScale.body.fontSize }: { width: DimensionValue; height?: number }) {
  return <View style={[useStyles().bone, { width, height }]} />;
}

/** Bones in the shape of what is loading. */
export function Skeleton({ children }: PropsWithChildren) {
  return (
    <View accessible role="progressbar" aria-label={strings.common.loading}>
      {children}
    </View>
  );
}

/** The commonest shape: two lines and a figure. */
export function SkeletonRows({ count = 6 }: { count?: number }) {
  const { listRow } = useSurfaces();
  return (
    <Skeleton>
      {range(count).map((index) => (
        <Row key={index} style={listRow}>
          <Column fill gap="sm">
            <Bone width={index % 2 ? '62%' : '78%'} />
            <Bone width="36%" height={typeScale.caption.fontSize} />
          </Column>
          <Bone width={space.xxl} height={typeScale.figure.fontSize} />
        </Row>
      ))}
    </Skeleton>
  );
}

const useStyles = themedStyles((colours) => ({
  bone: { borderRadius: radius.badge, backgroundColor: colours.line },
}));
