import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import type { Tone } from '../../styles/palettes';
import { splitLinks } from '../../utils/splitLinks';
import { useSnackbar } from '../ui/Snackbar';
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
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const segments = useMemo(() => splitLinks(text, maxLength), [text, maxLength]);

  function renderLink(label: string, url: string, index: number): ReactElement {
    return (
      <Text
        key={index}
        role="link"
        variant={textProps.variant}
        tone={linkTone}
        style={styles.link}
        onPress={() => Linking.openURL(url).catch(() => showSnackbar(t('links.openFailed')))}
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
