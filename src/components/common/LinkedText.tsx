import { useMemo, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { usePalette } from '../../contexts/AppearanceContext';
import { useOpenLink } from '../../hooks/useOpenLink';
import { getToneColor, type Tone } from '../../styles/palettes';
import { fonts } from '../../styles/typography';
import { splitLinks, splitLinksAndMentions, truncateSegments } from '../../utils/splitLinks';
import { Text } from '../ui/Text';

interface TextLinkProps {
  url: string;
  tone?: Tone;
  children: ReactNode;
}

/** A link inside a Text, whose font it inherits. */
export function TextLink({ url, tone = 'accent', children }: TextLinkProps): ReactElement {
  const openLink = useOpenLink();
  const color = getToneColor(usePalette(), tone);
  return (
    <NativeText role="link" style={[styles.link, { color }]} onPress={() => openLink(url)}>
      {children}
    </NativeText>
  );
}

interface TextSpansProps {
  text: string;
  /** Cuts the displayed text after this many UTF-16 units, with an ellipsis. */
  maxLength?: number;
  linkTone?: Tone;
  showMentions?: boolean;
}

/** The content of LinkedText, for use inside another Text. */
export function TextSpans({
  text,
  maxLength = Infinity,
  linkTone,
  showMentions = false,
}: TextSpansProps): ReactNode {
  const { accent } = usePalette();
  const segments = useMemo(
    () =>
      truncateSegments(showMentions ? splitLinksAndMentions(text) : splitLinks(text), maxLength),
    [text, maxLength, showMentions],
  );

  return segments.map((segment, index) => {
    if (segment.isMention) {
      return (
        <NativeText key={index} style={[styles.mention, { color: accent }]}>
          {segment.text}
        </NativeText>
      );
    }
    if (!segment.url) return segment.text;
    return (
      <TextLink key={index} url={segment.url} tone={linkTone}>
        {segment.text}
      </TextLink>
    );
  });
}

type LinkedTextProps = TextSpansProps & Omit<ComponentProps<typeof Text>, 'children'>;

/** A user's text, in which web and email addresses can be tapped. */
export function LinkedText({
  text,
  maxLength,
  linkTone,
  showMentions,
  ...textProps
}: LinkedTextProps): ReactElement {
  return (
    <Text {...textProps}>
      <TextSpans
        text={text}
        maxLength={maxLength}
        linkTone={linkTone}
        showMentions={showMentions}
      />
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  mention: fonts.semiBold,
});
