import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { Row } from './layout';
import { Text } from './Text';

interface HeadingProps {
  title: string;
  /** Stands at the right: a few quiet words, or any part. */
  aside?: ReactNode;
}

function Heading({ title, aside, isOverline }: HeadingProps & { isOverline?: boolean }) {
  return (
    <Row spread wrap>
      <Text role="heading" variant={isOverline ? 'overline' : 'heading'} tone={isOverline ? 'muted' : 'text'}>
        {title}
      </Text>
      {typeof aside === 'string' ? (
        <Text variant="caption" tone="muted" style={styles.aside}>
          {aside}
        </Text>
      ) : (
        aside
      )}
    </Row>
  );
}

/** "Most traded today" */
export const SectionHeading = (props: HeadingProps) => <Heading {...props} />;

/** "RESOLUTION RULE" */
export const Overline = (props: HeadingProps) => <Heading {...props} isOverline />;

const styles = StyleSheet.create({ aside: { flexShrink: 1 } });
