import { MAX_LENGTH } from '@quadside/rules/common/limits';
import { newReportSchema } from '@quadside/rules/safety/schemas';
import { REPORT_REASONS, type ReportReason } from '@quadside/rules/safety/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useForm } from '../../hooks/useForm';
import { useSendReportMutation, type ReportTarget } from '../../store/api/safetyApi';
import { spacing } from '../../styles/scales';
import { getErrorText } from '../../utils/getErrorText';
import { FormTextField } from '../common/FormTextField';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { FieldError } from '../ui/FieldError';
import { SettingsGroup } from '../ui/SettingsGroup';
import { Sheet } from '../ui/Sheet';
import { useSnackbar } from '../ui/Snackbar';
import { Text } from '../ui/Text';

interface ReportSheetProps {
  target: ReportTarget;
  visible: boolean;
  onClose: () => void;
}

export function ReportSheet({ target, visible, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation('safety');
  const { t: translateCommon } = useTranslation();
  const showSnackbar = useSnackbar();
  const [sendReport] = useSendReportMutation();
  const [failureText, setFailureText] = useState<string>();
  const form = useForm({
    initialValues: { reason: null as ReportReason | null, note: '' },
    schema: newReportSchema,
    toRequest: ({ reason, note }) => ({ reason: reason ?? undefined, note }),
    onSubmit: async (report) => {
      setFailureText(undefined);
      await sendReport({ ...target, ...report }).unwrap();
      onClose();
      showSnackbar(t('report.sent'));
    },
    // The sheet covers the snackbar, which is still needed if the sheet was closed meanwhile.
    onError: (error) => {
      setFailureText(getErrorText(error, translateCommon));
      return false;
    },
  });
  const selectedReason = form.values.reason;

  return (
    <Sheet title={t(`report.title.${target.type}`)} visible={visible} onClose={onClose}>
      <Text tone="muted">
        {t(target.type === 'message' ? 'report.operatorAudience' : 'report.moderatorAudience')}
      </Text>
      <View style={styles.group}>
        <SettingsGroup role="radiogroup" title={t('report.reason')}>
          {REPORT_REASONS.map((reason, index) => (
            <ChoiceRow
              key={reason}
              ref={index === 0 ? form.getFieldProps('reason').focusRef : undefined}
              role="radio"
              label={t(`reasons.${reason}`)}
              checked={reason === selectedReason}
              disabled={form.isReadOnly}
              onPress={() => form.setValue('reason', reason)}
            />
          ))}
        </SettingsGroup>
        <FieldError message={form.getError('reason')} />
      </View>
      <FormTextField
        form={form}
        name="note"
        label={t(selectedReason === 'other' ? 'report.note' : 'report.optionalNote')}
        maxCharacters={MAX_LENGTH.reportNote}
        multiline
      />
      <View style={styles.group}>
        <FieldError message={failureText} />
        <Button
          size="large"
          label={t('report.send')}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
