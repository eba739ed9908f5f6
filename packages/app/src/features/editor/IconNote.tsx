import type { Glyph } from '../../ui/Icon';

import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

/** A few quiet words after a small icon. */
export function IconNote({ icon, text }: { icon: Glyph; text: string }) {
  return (
    <Row gap="xs" style={styles.shrink}>
      <Icon glyph={icon} size="sm" tone="muted" />
      <Text variant="caption" tone="muted" style={styles.shrink}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
