import type { PropsWithChildren } from 'react';
import type { Colour } from '../theme';
import type { Glyph } from './Icon';

import { View } from 'react-native';

import { radius, size, space, themedStyles } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

interface NoticeProps {
  icon: Glyph;
  title: string;
  body?: string;
  action?: { label: string; onPress: () => void };
}

/** Stands where content would: says why there is none, and what to do next. */
export function Notice({ icon, title, body, action }: NoticeProps) {
  const styles = useStyles();
  return (
    <Column gap="md" style={styles.notice}>
      <View style={styles.emblem}>
        <Icon glyph={icon} size="xl" tone="muted" />
      </View>
      <Text variant="cardTitle" align="center">
        {title}
      </Text>
      {body !== undefined && (
        <Text variant="detail" tone="muted" align="center">
          {body}
        </Text>
      )}
      {action && <Button kind="secondary" {...action} />}
    </Column>
  );
}

/** A strip across the page, above content that is still there. Children are its actions. */
export function Banner({
  icon,
  message,
  tone = 'secondary',
  children,
}: PropsWithChildren<{ icon: Glyph; message: string; tone?: Colour }>) {
  const styles = useStyles();
  return (
    <Row inset role="status" style={styles.banner}>
      <Icon glyph={icon} tone={tone} />
      <Text variant="detail" tone="secondary" fill style={styles.message}>
        {message}
      </Text>
      {children}
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  notice: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xxl },
  emblem: {
    padding: space.lg,
    borderWidth: size.hairline,
    borderColor: colours.line,
    borderRadius: radius.round,
    backgroundColor: colours.raised,
  },
  banner: {
    marginBottom: space.sm,
    borderTopWidth: size.hairline,
    borderBottomWidth: size.hairline,
    borderColor: colours.line,
    backgroundColor: colours.raised,
  },
  message: { paddingVertical: space.sm },
}));
