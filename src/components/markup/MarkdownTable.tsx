import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { spacing } from '../../styles/scales';
import { MarkdownParagraph } from './MarkdownParagraph';
import type { MarkdownNode } from './parseMarkdown';

const CHARACTER_WIDTH = 10;
const MAX_COLUMN_WIDTH = 220;

function getTextLength({ token, children }: MarkdownNode): number {
  return children.reduce((total, child) => total + getTextLength(child), token.content.length);
}

/** React Native has no table layout, so a column's width is estimated from its longest text. */
function getColumnWidths(rows: MarkdownNode[]): number[] {
  const widths: number[] = [];
  for (const [index, cell] of rows.flatMap((row) => [...row.children.entries()])) {
    const cellWidth = getTextLength(cell) * CHARACTER_WIDTH + 2 * spacing.md;
    widths[index] = Math.min(Math.max(widths[index] ?? 0, cellWidth), MAX_COLUMN_WIDTH);
  }
  return widths;
}

export function MarkdownTable({ rows }: { rows: MarkdownNode[] }): ReactElement {
  const styles = useStyles(buildStyles);
  const fontScale = useFontScale();
  const columnWidths = getColumnWidths(rows).map((width) => width * fontScale);

  function renderCell({ token, children }: MarkdownNode, index: number): ReactElement {
    const isHeader = token.tag === 'th';
    return (
      <View
        key={index}
        role={isHeader ? 'columnheader' : 'cell'}
        style={[styles.cell, { width: columnWidths[index] }]}
      >
        <MarkdownParagraph nodes={children} variant={isHeader ? 'bodyBold' : 'body'} />
      </View>
    );
  }

  return (
    <ScrollView horizontal tabIndex={0}>
      <View role="table">
        {rows.map((row, index) => (
          <View key={index} role="row" style={styles.row}>
            {row.children.map(renderCell)}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const buildStyles = defineStyles((palette) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: palette.border },
  cell: { paddingRight: spacing.md, paddingVertical: 6 },
}));
