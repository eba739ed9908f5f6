import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import AlignCenterVertical from 'lucide-react-native/icons/align-center-vertical';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { strings } from '../../strings';
import { Icon } from '../../ui/Icon';
import { Column, Row, useSurfaces } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const LINKS = [
  { screen: 'Depth', icon: AlignCenterVertical, ...strings.question.depth },
  { screen: 'Tape', icon: ReceiptText, ...strings.question.tape },
] as const;

export function MarketLinks({ questionId }: { questionId: string }) {
  const navigation = useNavigation();
  const { card } = useSurfaces();
  return (
    <Row wrap>
      {LINKS.map(({ screen, icon, label, detail }) => (
        <Touchable key={screen} style={[card, styles.link]} onPress={() => navigation.navigate(screen, { questionId })}>
          <Row>
            <Icon glyph={icon} />
            <Column>
              <Text variant="bodyStrong">{label}</Text>
              <Text variant="caption" tone="muted">
                {detail}
              </Text>
            </Column>
          </Row>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1, minWidth: '44%' },
});
