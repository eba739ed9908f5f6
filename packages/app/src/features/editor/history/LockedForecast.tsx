import type { Dossier } from '@foreword/domain/dossier';

import { View } from 'react-native';
import Lock from 'lucide-react-native/icons/lock';

import { standingRevision } from '@foreword/domain/dossier';
import { useServices } from '../../../services/context';
import { strings } from '../../../strings';
import { radius, space, themedStyles } from '../../../theme';
import { Icon } from '../../../ui/Icon';
import { Card, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { RevisionText } from './RevisionText';

const RAIL = 3;

export function LockedForecast({ dossier, lockedAt }: { dossier: Dossier; lockedAt: string }) {
  const styles = useStyles();
  const { dates } = useServices();
  return (
    <Card style={styles.card}>
      <View style={styles.rail} />
      <Row gap="xs">
        <Icon glyph={Lock} size="sm" tone="you" />
        <Text role="heading" variant="overline" tone="you" fill>
          {strings.editor.forecast.locked(dates.dayAndTime(lockedAt))}
        </Text>
      </Row>
      <RevisionText revision={standingRevision(dossier)} />
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    overflow: 'hidden',
    paddingLeft: space.md + RAIL,
    borderLeftWidth: 0,
    borderTopLeftRadius: radius.badge,
    borderBottomLeftRadius: radius.badge,
  },
  rail: { position: 'absolute', top: 0, bottom: 0, left: 0, width: RAIL, backgroundColor: colours.you },
}));
