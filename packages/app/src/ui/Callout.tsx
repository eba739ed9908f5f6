import type { PropsWithChildren } from 'react';
import type { Glyph } from './Icon';

import { StyleSheet } from 'react-native';

import { space } from '../theme';
import { TextButton } from './Button';
import { Icon } from './Icon';
import { Card, Row } from './layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface CalloutProps {
  icon: Glyph;
  title: string;
  body: string;
  action?: { label: string; onPress: () => void };
}

/** Something that the reader should know before going on, and what they can do about it. */
export function Callout({ icon, title, body, action, children }: PropsWithChildren<CalloutProps>) {
  useAnnouncement(title);
  return (
    <Card role="status" gap="xs">
      <Row>
        <Icon glyph={icon} tone="text" />
        <Text variant="heading" fill>
          {title}
        </Text>
      </Row>
      <Text variant="detail" tone="secondary">
        {body}
      </Text>
      {children}
      {action && <TextButton tone="you" style={styles.action} {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({ action: { marginTop: -space.xs, marginBottom: -space.md } });
