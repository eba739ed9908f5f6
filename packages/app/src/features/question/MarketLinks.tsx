import { StyleSheet, useWindowDimensions } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import AlignCenterVertical from 'lucide-react-native/icons/align-center-vertical';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { strings } from '../../strings';
import { space } from '../../theme';
import { Icon } from '../../ui/Icon';
import { Column, Row, useSurfaces } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const LINKS = [
  { screen: 'Depth', icon: AlignCenterVertical, ...strings.question.depth },
  { screen: 'Tape', icon: ReceiptText, ...strings.question.tape },
] as const;

/** Two links fit side by side on a 320-point screen, and stack when the text is larger. */
const MIN_LINK_WIDTH = 136;

export function MarketLinks({ questionId }: { questionId: string }) {
  const navigation = useNavigation();
  const { card } = useSurfaces();
  const flexBasis = MIN_LINK_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row wrap style={styles.links}>
      {LINKS.map(({ screen, icon, label, detail }) => (
        <Touchable
          key={screen}
          style={[card, styles.link, { flexBasis }]}
          onPress={() => navigation.navigate(screen, { questionId })}
        >
          <Row>
            <Icon glyph={icon} />
            <Column fill>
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
  links: { alignItems: 'stretch' },
  link: { flexGrow: 1, flexShrink: 1, paddingRight: space.none },
});
