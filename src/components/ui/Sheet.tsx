import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { sizes, spacing } from '../../styles/scales';
import { textVariants } from '../../styles/typography';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import type { ModalVisibilityProps } from './Modal';
import { ModalPanel } from './ModalPanel';
import { Text } from './Text';

interface SheetProps extends ModalVisibilityProps {
  title: string;
  children: ReactNode;
}

/** A titled panel with a scrolling body: at the bottom of a phone, centred in a wider window. */
export function Sheet({ title, children, ...visibilityProps }: SheetProps): ReactElement {
  const { t } = useTranslation('ui');
  const position = useBreakpoint() === 'compact' ? 'bottom' : 'center';
  return (
    <ModalPanel {...visibilityProps} label={title} position={position}>
      <View style={styles.header}>
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton
          icon="close"
          tone="muted"
          label={t('close')}
          onPress={() => visibilityProps.onClose()}
        />
      </View>
      <FormScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </FormScrollView>
    </ModalPanel>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: spacing.sm,
    paddingLeft: spacing.xl,
  },
  // The margin centres the first line on the close button.
  title: {
    flex: 1,
    minWidth: 0,
    marginVertical: (sizes.touchTarget - textVariants.heading.lineHeight) / 2,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
});
