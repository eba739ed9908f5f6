import type { ReactNode } from 'react';

import { View } from 'react-native';

import { size, space, themedStyles } from '../../../theme';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useIsLargeText } from './useIsLargeText';

/** Relative column widths, chosen so that every table's titles fit on one line at 320 points. */
const [HEADER_FLEX, ...CELL_FLEXES] = [43, 24, 37, 40];
const getCellStyle = (index: number) => ({ flex: CELL_FLEXES[index] });

export interface FigureRow {
  /** Starts the row's accessible name. Unique within its table. */
  name: string;
  /** Content of the first column. */
  header: ReactNode;
  cells: [string, string, string];
  /** Undefined for a row with no dossiers behind it. */
  onPress: (() => void) | undefined;
}

/** Rows of figures under column titles. With large text, each row lists its figures on separate lines. */
export function FigureTable({ columns, rows }: { columns: string[]; rows: FigureRow[] }) {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const [headerTitle, ...cellTitles] = columns;
  return (
    <Column>
      {!isStacked && (
        <Row aria-hidden gap="none">
          <Text variant="overline" tone="muted" style={styles.headerCell}>
            {headerTitle}
          </Text>
          {cellTitles.map((title, index) => (
            <Text key={title} variant="overline" tone="muted" align="right" style={getCellStyle(index)}>
              {title}
            </Text>
          ))}
        </Row>
      )}
      {rows.map((row) => (
        <TableRow key={row.name} row={row} cellTitles={cellTitles} isStacked={isStacked} />
      ))}
    </Column>
  );
}

function TableRow({ row, cellTitles, isStacked }: { row: FigureRow; cellTitles: string[]; isStacked: boolean }) {
  const styles = useStyles();
  const { name, header, cells, onPress } = row;
  const tone = onPress ? 'text' : 'muted';
  const label = [name, ...cells.map((cell, index) => `${cellTitles[index]} ${cell}`)].join(', ');

  const content = isStacked ? (
    <>
      {header}
      {cells.map((cell, index) => (
        <Row key={index} spread>
          <Text variant="caption" tone="muted">
            {cellTitles[index]}
          </Text>
          <Text tone={tone}>{cell}</Text>
        </Row>
      ))}
    </>
  ) : (
    <Row gap="none">
      <View style={styles.headerCell}>{header}</View>
      {cells.map((cell, index) => (
        <Text key={index} tone={tone} align="right" style={getCellStyle(index)}>
          {cell}
        </Text>
      ))}
    </Row>
  );

  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  headerCell: { flex: HEADER_FLEX },
  row: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingVertical: space.sm,
    borderBottomWidth: size.hairline,
    borderBottomColor: colours.grid,
  },
}));
