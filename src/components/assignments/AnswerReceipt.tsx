import type { AnswerVersion } from '@quadside/rules/assignments/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { spacing } from '../../styles/scales';
import { Banner } from '../ui/Banner';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';

interface AnswerReceiptProps {
  version: AnswerVersion;
}

/** When a version reached the server, and how it is marked. */
export function AnswerReceipt({ version }: AnswerReceiptProps): ReactElement {
  const { t } = useTranslation('assignments');
  const { formatExactTime } = useDateFormatters();
  const { versionNumber, late, writtenAfterSeeingOthers } = version;
  const time = formatExactTime(version.submittedAt);

  return (
    <>
      <View style={styles.line}>
        <Text variant="caption" tone="muted" style={styles.time}>
          {versionNumber > 1
            ? t('receivedVersion', { time, versionNumber })
            : t('received', { time, count: 0 })}
        </Text>
        {late && <StatusPill tone="warning" label={t('status.late')} />}
      </View>
      {writtenAfterSeeingOthers && (
        <Banner variant="box" icon="eye-outline" message={t('writtenAfterSeeingOthers')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  time: { flexShrink: 1 },
});
