import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { defineStyles, useStyles } from '../../hooks/useStyles';
import { buildBottomBorder } from '../../styles/borders';
import { sizes, spacing } from '../../styles/scales';
import { HeaderTitles } from './HeaderTitles';
import { IconButton } from './IconButton';

interface InnerHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a back arrow. */
  onBack?: () => void;
  /** Shows a cross and uses an editor's layout: the title at the left, a pill as the action. */
  onClose?: () => void;
  /** Another control in the position of the back arrow. */
  leading?: ReactNode;
  actions?: ReactNode;
}

export function InnerHeader({
  title,
  subtitle,
  onBack,
  onClose,
  leading,
  actions,
}: InnerHeaderProps): ReactElement {
  const { t } = useTranslation('ui');
  const styles = useStyles(buildStyles);
  // The leading side matches the width of the actions, which keeps the title centred.
  const [actionsWidth, setActionsWidth] = useState<number>(sizes.touchTarget);
  const isEditor = onClose !== undefined;

  return (
    <View style={[styles.header, isEditor && styles.editorHeader]}>
      <View style={!isEditor && [styles.leading, { flexBasis: actionsWidth }]}>
        {onBack && <IconButton icon="arrow-left" label={t('back')} onPress={() => onBack()} />}
        {onClose && <IconButton icon="close" label={t('close')} onPress={() => onClose()} />}
        {leading}
      </View>
      <HeaderTitles
        title={title}
        subtitle={subtitle}
        variant={isEditor ? 'heading' : 'bodyBold'}
        align={isEditor ? 'left' : 'center'}
      />
      <View
        style={styles.actions}
        onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
      >
        {actions}
      </View>
    </View>
  );
}

const buildStyles = defineStyles((palette) => ({
  header: {
    ...buildBottomBorder(palette),
    minHeight: sizes.innerHeader,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  editorHeader: { paddingRight: sizes.gutter },
  // Shrinks to its button before a long title is truncated.
  leading: { minWidth: sizes.touchTarget, flexShrink: 100 },
  actions: { minWidth: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
}));
