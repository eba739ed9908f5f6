import { range } from 'es-toolkit';

import { CONVICTIONS } from '@foreword/domain/dossier';
import { size } from '../../theme';
import { Card, Column, Row } from '../../ui/layout';
import { Bone, Skeleton } from '../../ui/Skeleton';

export function ReckoningSkeleton() {
  return (
    <Skeleton>
      <Column inset gap="lg">
        <Bone width="70%" height={size.chip} />
        <Row>
          {range(3).map((index) => (
            <Card key={index} fill>
              <Bone width="60%" height={size.chip} />
              <Bone width="90%" />
            </Card>
          ))}
        </Row>
        {CONVICTIONS.map((conviction) => (
          <Bone key={conviction} width="100%" height={size.chip} />
        ))}
      </Column>
    </Skeleton>
  );
}
