import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../styles/scales';
import { splitLinks } from '../../utils/splitLinks';
import { LinkedText } from '../common/LinkedText';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const EXCERPT_LENGTH = 280;
const EXCERPT_LINE_COUNT = 6;

function getExcerptLength(text: string): number {
  const leadingLines = text.split('\n', EXCERPT_LINE_COUNT).join('\n');
  const excerpt = Array.from(leadingLines).slice(0, EXCERPT_LENGTH).join('');
  return excerpt === text ? text.length : excerpt.trimEnd().length;
}

interface CollapsibleTextProps {
  text: string;
  onPress: () => void;
}

export function CollapsibleText({ text, onPress }: CollapsibleTextProps): ReactElement {
  const { t } = useTranslation('posts');
  const [isExpanded, setIsExpanded] = useState(false);
  const excerptLength = getExcerptLength(text);
  const hasLinks = useMemo(() => splitLinks(text).some(({ url }) => url), [text]);
  const textProps = { text, maxLength: isExpanded ? text.length : excerptLength };

  return (
    <>
      {/* A screen reader cannot reach a link inside a button. */}
      {hasLinks ? (
        <LinkedText {...textProps} onPress={onPress} role="none" />
      ) : (
        <Touchable onPress={onPress}>
          <LinkedText {...textProps} />
        </Touchable>
      )}
      {excerptLength < text.length && (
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
