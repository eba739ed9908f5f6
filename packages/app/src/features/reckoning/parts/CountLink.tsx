import { StyleSheet } from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { size } from '../../../theme';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';

/** A caption-sized count, such as "6 open", that opens its dossiers. */
export function CountLink({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Text variant="caption" tone="secondary" style={styles.label}>
        {label}
      </Text>
      <Icon glyph={ChevronRight} size="sm" tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: size.touch, minWidth: size.touch, maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  label: { flexShrink: 1 },
});
