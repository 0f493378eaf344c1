import { flattenMentions } from '@quadside/rules/mentions/format';
import { use, useMemo, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { radius, spacing } from '../../styles/scales';
import { Text } from '../ui/Text';
import { highlightCode } from './highlightCode';
import { MarkdownContext } from './MarkdownContext';

interface CodeBlockProps {
  code: string;
  language: string;
}

export function CodeBlock({ code, language }: CodeBlockProps): ReactElement {
  const styles = useStyles(buildStyles);
  const { selectable } = use(MarkdownContext);
  const spans = useMemo(() => highlightCode(flattenMentions(code), language), [code, language]);

  return (
    <ScrollView horizontal tabIndex={0} style={styles.block} contentContainerStyle={styles.content}>
      <Text variant="code" selectable={selectable}>
        {spans.map(({ text, tone }, index) => (
          <Text key={index} variant="code" tone={tone}>
            {text}
          </Text>
        ))}
      </Text>
    </ScrollView>
  );
}

const buildStyles = defineStyles((palette) => ({
  block: {
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.sm,
    backgroundColor: palette.panel,
  },
  content: { padding: spacing.md },
}));
