import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/scales';
import { Button, type ButtonAction } from './Button';
import { ButtonRow } from './ButtonRow';
import type { ModalVisibilityProps } from './Modal';
import { ModalPanel } from './ModalPanel';
import { Text } from './Text';

interface DialogAction extends ButtonAction {
  destructive?: boolean;
}

interface DialogProps extends ModalVisibilityProps {
  title: string;
  message?: string;
  /** The main button. */
  action?: DialogAction;
  /** The label of the button that calls `onClose`: "Cancel", or "Close" without an action. */
  cancelLabel?: string;
  children?: ReactNode;
}

export function Dialog({
  title,
  message,
  action,
  cancelLabel,
  children,
  ...visibilityProps
}: DialogProps): ReactElement {
  const { t } = useTranslation('ui');
  return (
    <ModalPanel {...visibilityProps} label={title} position="center">
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.texts}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {message ? <Text tone="muted">{message}</Text> : null}
        </View>
        {children}
      </ScrollView>
      <View style={styles.buttons}>
        <ButtonRow>
          <Button
            variant="outline"
            label={cancelLabel ?? t(action ? 'cancel' : 'close')}
            onPress={() => visibilityProps.onClose()}
          />
          {action && (
            <Button
              variant={action.destructive ? 'danger' : 'filled'}
              label={action.label}
              onPress={() => action.onPress()}
            />
          )}
        </ButtonRow>
      </View>
    </ModalPanel>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.xxl, paddingBottom: spacing.sm },
  texts: { gap: spacing.sm },
  buttons: { padding: spacing.xxl, paddingTop: spacing.md },
});
