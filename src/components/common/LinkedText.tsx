import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink';
import type { Tone } from '../../styles/palettes';
import { splitLinks } from '../../utils/splitLinks';
import { Text } from '../ui/Text';

interface LinkedTextProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  text: string;
  /** Cuts the text after this many UTF-16 units, with an ellipsis. */
  maxLength?: number;
  linkTone?: Tone;
}

/** A user's text, in which web and email addresses can be tapped. */
export function LinkedText({
  text,
  maxLength = text.length,
  linkTone = 'accent',
  ...textProps
}: LinkedTextProps): ReactElement {
  const openLink = useOpenLink();
  const segments = useMemo(() => splitLinks(text, maxLength), [text, maxLength]);

  function renderLink(label: string, url: string, index: number): ReactElement {
    return (
      <Text
        key={index}
        role="link"
        variant={textProps.variant}
        tone={linkTone}
        style={styles.link}
        onPress={() => openLink(url)}
      >
        {label}
      </Text>
    );
  }

  return (
    <Text {...textProps}>
      {segments.map((segment, index) =>
        segment.url ? renderLink(segment.text, segment.url, index) : segment.text,
      )}
      {maxLength < text.length && '…'}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
