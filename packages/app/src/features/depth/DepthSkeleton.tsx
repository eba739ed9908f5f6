import { range } from 'es-toolkit';

import { typeScale } from '../../theme';
import { Column, Row } from '../../ui/layout';
import { Bone, Skeleton } from '../../ui/Skeleton';
import { CURVE_HEIGHT } from './curve/DepthCurve';

const ROW_COUNT = 7;

export function DepthSkeleton() {
  return (
    <Skeleton>
      <Column inset gap="md">
        <Row spread>
          {range(3).map((index) => (
            <Bone key={index} width="18%" height={typeScale.figureHuge.lineHeight} />
          ))}
        </Row>
        <Bone width="100%" height={CURVE_HEIGHT} />
        {range(ROW_COUNT).map((index) => (
          <Row key={index} spread>
            <Bone width="14%" />
            <Bone width={`${20 + 6 * index}%`} height={typeScale.body.lineHeight} />
            <Bone width="14%" />
          </Row>
        ))}
      </Column>
    </Skeleton>
  );
}
