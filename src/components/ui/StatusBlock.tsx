import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { radius, sizes, spacing } from '../../styles/scales';
import { Button, type ButtonAction } from './Button';
import { Icon, type GlyphName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const DEFAULT_ICONS = { empty: 'inbox-outline', error: 'alert-circle-outline' } as const;

interface StatusBlockProps {
  status: 'loading' | 'empty' | 'error';
  icon?: GlyphName;
  title?: string;
  message?: string;
  /** The next thing to do. */
  action?: ButtonAction;
  /** Further controls under the action. */
  children?: ReactNode;
}

/** The loading, empty or error state of a screen or a list. */
export function StatusBlock({
  status,
  icon,
  title,
  message,
  action,
  children,
}: StatusBlockProps): ReactElement {
  const { t } = useTranslation('ui');
  const styles = useStyles(buildStyles);
  const isError = status === 'error';
  useAnnouncement(isError ? title : undefined);

  return (
    // Scrolls only when it fills a page that is too short for it, as with large text.
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollsToTop={false}
      contentContainerStyle={styles.block}
    >
      {status === 'loading' ? (
        <Spinner size="large" label={t('loading')} />
      ) : (
        <View style={[styles.disc, isError && styles.errorDisc]}>
          <Icon
            name={icon ?? DEFAULT_ICONS[status]}
            size={22}
            tone={isError ? 'error' : 'accent'}
          />
        </View>
      )}
      <View role={isError ? 'alert' : undefined} style={styles.texts}>
        {title ? (
          <Text role="heading" aria-level={2} variant="heading" align="center">
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button label={action.label} onPress={() => action.onPress()} />}
      {children}
    </ScrollView>
  );
}

const buildStyles = defineStyles((palette) => ({
  block: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xxxl,
  },
  disc: {
    width: sizes.avatar,
    height: sizes.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.accentTint,
  },
  errorDisc: { backgroundColor: palette.errorTint },
  texts: { width: '100%', maxWidth: 340, gap: spacing.xs, marginBottom: spacing.xs },
}));
