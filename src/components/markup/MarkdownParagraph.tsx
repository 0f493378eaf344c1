import { flattenMentions } from '@quadside/rules/mentions/format';
import { use, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { Platform, Text as NativeText } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { fonts, textVariants } from '../../styles/typography';
import { TextLink, TextSpans } from '../common/LinkedText';
import { Text } from '../ui/Text';
import { Formula } from './Formula';
import { MarkdownContext } from './MarkdownContext';
import { listFormulas, type MarkdownNode } from './parseMarkdown';

interface MarkdownParagraphProps extends Omit<ComponentProps<typeof Text>, 'children' | 'style'> {
  nodes: MarkdownNode[];
}

export function MarkdownParagraph({ nodes, ...textProps }: MarkdownParagraphProps): ReactElement {
  const styles = useStyles(buildStyles);
  const { selectable } = use(MarkdownContext);

  function renderNodes(inlineNodes: MarkdownNode[], isInsideLink: boolean): ReactNode {
    return inlineNodes.map(({ token, children }, index) => {
      switch (token.tag || token.type) {
        case 'strong':
        case 'em':
        case 's':
          return (
            <NativeText key={index} style={styles[token.tag as 'strong' | 'em' | 's']}>
              {renderNodes(children, isInsideLink)}
            </NativeText>
          );
        case 'code':
          return (
            <NativeText key={index} style={styles.code}>
              {flattenMentions(token.content)}
            </NativeText>
          );
        // A picture becomes a link, because loading it would tell its host who is reading.
        case 'img':
        case 'a': {
          const url = token.attrGet('href') ?? token.attrGet('src') ?? '';
          const label = children.length > 0 ? renderNodes(children, true) : url;
          if (isInsideLink || url === '') return label;
          return (
            <TextLink key={index} url={url}>
              {label}
            </TextLink>
          );
        }
        case 'formula':
          return <Formula key={index} token={token} />;
        default:
          if (isInsideLink) return flattenMentions(token.content);
          return <TextSpans key={index} text={token.content} showMentions />;
      }
    });
  }

  return (
    <Text
      {...textProps}
      selectable={selectable}
      style={listFormulas(nodes).length > 0 && styles.withFormulas}
    >
      {renderNodes(nodes, false)}
    </Text>
  );
}

const buildStyles = defineStyles((palette) => ({
  strong: fonts.bold,
  // iOS does not slant a font that has no italic file.
  em: { fontStyle: 'italic', ...Platform.select({ ios: { fontFamily: 'System' } }) },
  s: { textDecorationLine: 'line-through' },
  code: {
    ...fonts.monospace,
    fontSize: textVariants.code.fontSize,
    backgroundColor: palette.pressed,
  },
  // On a phone, a line of fixed height does not grow to fit an inline view.
  withFormulas: { lineHeight: undefined },
}));
