import type { AnswerVersion } from '@quadside/rules/assignments/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { ReceiptFiles } from '../handIns/ReceiptFiles';
import { Banner } from '../ui/Banner';
import { StatusPill } from '../ui/StatusPill';
import { DisclosureRow } from './DisclosureRow';

interface AnswerReceiptProps {
  version: AnswerVersion;
}

/** When a version reached the server, with which files, and how it is marked. */
export function AnswerReceipt({ version }: AnswerReceiptProps): ReactElement {
  const { t } = useTranslation(['assignments', 'handIns']);
  const { formatExactTime } = useDateFormatters();
  const { versionNumber, attachments, late, writtenAfterSeeingOthers } = version;
  const time = formatExactTime(version.submittedAt);

  return (
    <>
      <DisclosureRow
        summary={
          versionNumber > 1
            ? t('receivedVersion', { time, versionNumber })
            : t('received', { time, count: 0 })
        }
        accessory={late && <StatusPill tone="warning" label={t('status.late')} />}
        label={t('handIns:receipt.title')}
      >
        {attachments.length > 0 && <ReceiptFiles attachments={attachments} />}
      </DisclosureRow>
      {writtenAfterSeeingOthers && (
        <Banner variant="box" icon="eye-outline" message={t('writtenAfterSeeingOthers')} />
      )}
    </>
  );
}
