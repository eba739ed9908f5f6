import type { PropsWithChildren, ReactNode } from 'react';

import { StyleSheet } from 'react-native';
import Info from 'lucide-react-native/icons/info';

import { strings } from '../../../strings';
import { size, space } from '../../../theme';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/layout';
import { present } from '../../../ui/sheets/present';
import { Sheet } from '../../../ui/sheets/Sheet';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';

interface AboutSheetProps {
  title: string;
  /** Paragraphs that explain the section. */
  about: string[];
  /** Rendered after the paragraphs. */
  aboutFooter?: ReactNode;
}

export function openAboutSheet({ title, about, aboutFooter }: AboutSheetProps) {
  void present(() => (
    <Sheet title={title}>
      {about.map((paragraph) => (
        <Text key={paragraph} tone="secondary">
          {paragraph}
        </Text>
      ))}
      {aboutFooter}
    </Sheet>
  ));
}

/** A heading with an info button. `aside` is caption text at its right, or below it where that does not fit. */
export function Section({ aside, children, ...sheet }: PropsWithChildren<AboutSheetProps & { aside?: ReactNode }>) {
  const { title } = sheet;
  return (
    <Column role="group" aria-label={title}>
      <Row spread wrap gap="none" style={styles.header}>
        <Row gap="none" style={styles.shrink}>
          <Text role="heading" variant="heading" style={styles.shrink}>
            {title}
          </Text>
          <Touchable
            aria-label={strings.reckoning.about(title)}
            onPress={() => openAboutSheet(sheet)}
            style={styles.infoButton}
          >
            <Icon glyph={Info} size="sm" tone="muted" />
          </Touchable>
        </Row>
        {aside !== undefined && (
          <Text variant="caption" tone="muted" style={styles.aside}>
            {aside}
          </Text>
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { rowGap: space.none },
  shrink: { flexShrink: 1 },
  aside: { flexShrink: 1, paddingVertical: space.sm },
  // The touch target overlaps the end of the title, so that the icon sits close to it.
  infoButton: {
    width: size.touch,
    height: size.touch,
    marginLeft: -space.lg,
    paddingLeft: space.xl,
    justifyContent: 'center',
  },
});
