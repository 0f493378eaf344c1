import type { ReactElement } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { spacing } from '../../styles/scales';
import { Text } from '../ui/Text';
import { CodeBlock } from './CodeBlock';
import { Formula } from './Formula';
import { MarkdownParagraph } from './MarkdownParagraph';
import { MarkdownTable } from './MarkdownTable';
import type { MarkdownNode } from './parseMarkdown';

function MarkdownBlock({ node }: { node: MarkdownNode }): ReactElement {
  const styles = useStyles(buildStyles);
  const { token, children } = node;
  switch (token.type) {
    case 'heading_open':
      return (
        <MarkdownParagraph
          nodes={children}
          role="heading"
          aria-level={3}
          variant={token.markup.length <= 2 ? 'heading' : 'bodyBold'}
        />
      );
    case 'blockquote_open':
      return <MarkdownBlocks nodes={children} style={styles.quote} />;
    case 'bullet_list_open':
    case 'ordered_list_open':
      return <MarkdownBlocks nodes={children} role="list" style={styles.list} />;
    case 'list_item_open':
      return (
        <View role="listitem" style={styles.listItem}>
          {/* The typed number is kept, because it may be that of an exercise. */}
          <Text style={styles.marker}>{token.info ? token.info + token.markup : '•'}</Text>
          <MarkdownBlocks nodes={children} style={[styles.list, styles.listItemContent]} />
        </View>
      );
    case 'fence':
      return <CodeBlock code={token.content.trimEnd()} language={token.info.trim()} />;
    case 'formula':
      return (
        <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.formula}>
          <Formula token={token} />
        </ScrollView>
      );
    case 'table_open':
      return <MarkdownTable rows={children.flatMap((section) => section.children)} />;
    case 'hr':
      return <View role="separator" style={styles.separator} />;
    default:
      return <MarkdownParagraph nodes={children} />;
  }
}

interface MarkdownBlocksProps {
  nodes: MarkdownNode[];
  role?: 'list';
  style?: StyleProp<ViewStyle>;
}

export function MarkdownBlocks({ nodes, role, style }: MarkdownBlocksProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View role={role} style={[styles.blocks, style]}>
      {nodes.map((node, index) => (
        <MarkdownBlock key={index} node={node} />
      ))}
    </View>
  );
}

const buildStyles = defineStyles((palette) => ({
  blocks: { gap: spacing.sm },
  quote: { paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: palette.border },
  list: { gap: 2 },
  listItem: { flexDirection: 'row', gap: 6 },
  listItemContent: { flex: 1 },
  marker: { minWidth: spacing.lg, textAlign: 'right' },
  formula: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xs },
  separator: { height: 1, marginVertical: spacing.xs, backgroundColor: palette.border },
}));
