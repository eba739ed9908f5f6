import type { PropsWithChildren, ReactNode } from 'react';

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { dotted } from '../../format/question';
import { strings } from '../../strings';
import { size, space } from '../../theme';
import { TextButton } from '../../ui/Button';
import { SectionHeading } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';

const PREVIEW = 3;
const MOST_ROWS = 10;

type SectionName = keyof typeof strings.lobby.none;

interface SectionProps {
  name: SectionName;
  aside?: ReactNode;
  isEmpty?: boolean;
}

export function Section({ name, aside, isEmpty, children }: PropsWithChildren<SectionProps>) {
  return (
    <View role="region" aria-label={strings.lobby[name]}>
      <Column inset style={styles.heading}>
        <SectionHeading title={strings.lobby[name]} aside={aside} />
      </Column>
      {isEmpty ? (
        <Text variant="detail" tone="muted" style={styles.none}>
          {strings.lobby.none[name]}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}

interface RowSectionProps<Item> {
  name: SectionName;
  items: Item[];
  /** Where "All" leads when there are too many to unfold here. */
  onOverflow?: () => void;
  children: (item: Item) => ReactNode;
}

/** Its first few rows, and a button that unfolds the rest. */
export function RowSection<Item>({ name, items, onOverflow, children }: RowSectionProps<Item>) {
  const [isUnfolded, setUnfolded] = useState(false);
  const fits = items.length <= MOST_ROWS || !onOverflow;
  const showsAll = fits && isUnfolded;
  const label = showsAll ? strings.lobby.fewer : strings.lobby.all(items.length);
  const toggle = items.length > PREVIEW && (
    <TextButton
      label={label}
      aria-label={dotted(label, strings.lobby[name])}
      aria-expanded={fits ? showsAll : undefined}
      onPress={fits ? () => setUnfolded(!isUnfolded) : onOverflow}
      style={styles.toggle}
    />
  );
  return (
    <Section name={name} aside={toggle} isEmpty={items.length === 0}>
      {(showsAll ? items : items.slice(0, PREVIEW)).map(children)}
    </Section>
  );
}

const styles = StyleSheet.create({
  // The heading is as tall as its button must be, and its spare height overlaps the padding of what follows.
  heading: { minHeight: size.touch, justifyContent: 'center', marginBottom: -space.sm, zIndex: 1 },
  toggle: { justifyContent: 'flex-end' },
  none: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
