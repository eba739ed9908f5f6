import Plus from 'lucide-react-native/icons/plus';

import { radius, size, space, themedStyles } from '../../../theme';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';

interface AddChipProps {
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
}

export function AddChip({ label, accessibilityLabel, onPress }: AddChipProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.target}>
      <Row gap="xs" style={styles.outline}>
        <Icon glyph={Plus} size="sm" />
        <Text variant="control" tone="secondary" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  target: { minHeight: size.touch, maxWidth: '100%', justifyContent: 'center' },
  outline: {
    minHeight: size.chip,
    paddingHorizontal: space.md,
    borderWidth: size.hairline,
    borderStyle: 'dashed',
    borderColor: colours.muted,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
}));
