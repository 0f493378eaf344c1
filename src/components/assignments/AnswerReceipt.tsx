import type { AnswerVersion } from '@quadside/rules/assignments/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { spacing } from '../../styles/scales';
import { ReceiptFiles } from '../handIns/ReceiptFiles';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';

interface AnswerReceiptProps {
  version: AnswerVersion;
}

/** When a version reached the server, with which files, and how it is marked. */
export function AnswerReceipt({ version }: AnswerReceiptProps): ReactElement {
  const { t } = useTranslation(['assignments', 'handIns']);
  const { formatExactTime } = useDateFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const { versionNumber, attachments, late, writtenAfterSeeingOthers } = version;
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
        {attachments.length > 0 && (
          <Button
            variant="text"
            size="small"
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={t('handIns:receipt.title')}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      {isExpanded && attachments.length > 0 && <ReceiptFiles attachments={attachments} />}
      {writtenAfterSeeingOthers && (
        <Banner variant="box" icon="eye-outline" message={t('writtenAfterSeeingOthers')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  time: { flex: 1 },
});
