import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../styles/scales';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const EXCERPT_LENGTH = 280;
const EXCERPT_LINE_COUNT = 6;

/** Returns `text` itself if it is short enough. */
function getExcerpt(text: string): string {
  const leadingLines = text.split('\n', EXCERPT_LINE_COUNT).join('\n');
  const excerpt = Array.from(leadingLines).slice(0, EXCERPT_LENGTH).join('');
  return excerpt === text ? text : `${excerpt.trimEnd()}…`;
}

interface CollapsibleTextProps {
  text: string;
  onPress: () => void;
}

export function CollapsibleText({ text, onPress }: CollapsibleTextProps): ReactElement {
  const { t } = useTranslation('posts');
  const [isExpanded, setIsExpanded] = useState(false);
  const excerpt = getExcerpt(text);

  return (
    <>
      <Touchable onPress={onPress}>
        <Text>{isExpanded ? text : excerpt}</Text>
      </Touchable>
      {excerpt !== text && (
        <Touchable
          aria-expanded={isExpanded}
          hitSlop={spacing.md}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="label" tone="accent">
            {t(isExpanded ? 'showLess' : 'showMore')}
          </Text>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', borderRadius: radius.sm },
});
