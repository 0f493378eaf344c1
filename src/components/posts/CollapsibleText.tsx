import { hasMarkup } from '@quadside/rules/markup/syntax';
import { flattenMentions } from '@quadside/rules/mentions/format';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { radius, spacing } from '../../styles/scales';
import { splitLinks } from '../../utils/splitLinks';
import { LinkedText } from '../common/LinkedText';
import { RichText } from '../markup/RichText';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const EXCERPT_LENGTH = 280;
const EXCERPT_LINE_COUNT = 6;
const EXCERPT_HEIGHT = 240;

function getExcerptLength(text: string): number {
  const leadingLines = text.split('\n', EXCERPT_LINE_COUNT).join('\n');
  const excerpt = Array.from(leadingLines).slice(0, EXCERPT_LENGTH).join('');
  return excerpt === text ? text.length : excerpt.trimEnd().length;
}

interface ExpandButtonProps {
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

function ExpandButton({ isExpanded, onChange }: ExpandButtonProps): ReactElement {
  const { t } = useTranslation('posts');
  return (
    <Touchable
      aria-expanded={isExpanded}
      hitSlop={spacing.md}
      onPress={() => onChange(!isExpanded)}
      style={styles.toggle}
    >
      <Text variant="label" tone="accent">
        {t(isExpanded ? 'showLess' : 'showMore')}
      </Text>
    </Touchable>
  );
}

interface CollapsibleTextProps {
  text: string;
  onPress: () => void;
}

function CollapsiblePlainText({ text, onPress }: CollapsibleTextProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const displayedText = flattenMentions(text);
  const excerptLength = getExcerptLength(displayedText);
  const hasLinks = useMemo(() => splitLinks(text).some(({ url }) => url), [text]);
  const textProps = { text, showMentions: true, maxLength: isExpanded ? undefined : excerptLength };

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
      {excerptLength < displayedText.length && (
        <ExpandButton isExpanded={isExpanded} onChange={setIsExpanded} />
      )}
    </>
  );
}

/** Crops by height, because cutting the source could split a formula, a link or a code block. */
function CollapsibleMarkup({ text, onPress }: CollapsibleTextProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const [height, setHeight] = useState(0);

  return (
    <>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        onLayout={({ nativeEvent }) => setHeight(Math.round(nativeEvent.layout.height))}
        style={!isExpanded && styles.collapsed}
      >
        <RichText text={text} />
      </Pressable>
      {height >= EXCERPT_HEIGHT && (
        <ExpandButton isExpanded={isExpanded} onChange={setIsExpanded} />
      )}
    </>
  );
}

export function CollapsibleText(props: CollapsibleTextProps): ReactElement {
  return hasMarkup(props.text) ? (
    <CollapsibleMarkup {...props} />
  ) : (
    <CollapsiblePlainText {...props} />
  );
}

const styles = StyleSheet.create({
  collapsed: { maxHeight: EXCERPT_HEIGHT, overflow: 'hidden' },
  toggle: { alignSelf: 'flex-start', borderRadius: radius.sm },
});
