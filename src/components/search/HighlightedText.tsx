import type { MarkedText } from '@quadside/rules/search/types';
import { Fragment, type ReactElement } from 'react';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { Text } from '../ui/Text';

const MATCH_VARIANTS = { body: 'bodyBold', bodyBold: 'bodyBold', caption: 'captionBold' } as const;

interface HighlightedTextProps {
  content: MarkedText;
  variant?: keyof typeof MATCH_VARIANTS;
}

export function HighlightedText({
  content: { text, matches },
  variant = 'body',
}: HighlightedTextProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <Text variant={variant} style={styles.text}>
      {matches.map(({ startIndex, endIndex }, index) => (
        <Fragment key={startIndex}>
          {text.slice(matches[index - 1]?.endIndex, startIndex)}
          <Text variant={MATCH_VARIANTS[variant]} tone="accent" style={styles.match}>
            {text.slice(startIndex, endIndex)}
          </Text>
        </Fragment>
      ))}
      {text.slice(matches.at(-1)?.endIndex)}
    </Text>
  );
}

const buildStyles = defineStyles((palette) => ({
  text: { flexShrink: 1, minWidth: 0 },
  match: { backgroundColor: palette.accentTint },
}));
