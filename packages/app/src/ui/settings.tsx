import type { PropsWithChildren } from 'react';
import type { Glyph } from './Icon';

import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { size, space } from '../theme';
import { Overline } from './headings';
import { Icon } from './Icon';
import { Card, Column, Divider, Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A titled card of `SettingsRow`s, with a hairline between them and a note below. */
export function SettingsGroup({ title, note, children }: PropsWithChildren<{ title: string; note?: string }>) {
  return (
    <Column gap="sm">
      <Overline title={title} />
      <Card gap="none" style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {note !== undefined && (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      )}
    </Column>
  );
}

interface SettingsRowProps {
  icon: Glyph;
  label: string;
  /** A quiet line under the label. */
  detail?: string;
  /** What it is set to, at the right. */
  value?: string;
  isDestructive?: boolean;
  disabled?: boolean;
  /** Without it the row only informs. */
  onPress?: () => void;
}

export function SettingsRow({ icon, label, detail, value, isDestructive, disabled, onPress }: SettingsRowProps) {
  const content = (
    <Row gap="md" style={styles.row}>
      <View style={detail !== undefined && styles.iconBesideLabel}>
        <Icon glyph={icon} tone={isDestructive ? 'no' : 'secondary'} />
      </View>
      <Column fill gap="xxs">
        <Row spread wrap>
          <Text variant="bodyStrong" tone={isDestructive ? 'no' : 'text'} style={styles.words}>
            {label}
          </Text>
          {value !== undefined && (
            <Text variant="detail" tone="secondary" style={styles.words}>
              {value}
            </Text>
          )}
        </Row>
        {detail !== undefined && (
          <Text variant="detail" tone="muted">
            {detail}
          </Text>
        )}
      </Column>
      {onPress && !isDestructive && <Icon glyph={ChevronRight} tone="muted" />}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable disabled={disabled} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.none },
  row: { minHeight: size.button, paddingVertical: space.md },
  iconBesideLabel: { alignSelf: 'flex-start', paddingTop: size.hairline },
  words: { flexShrink: 1 },
});
