import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGeneratedDownload } from '../../hooks/useGeneratedDownload';
import { SettingsRow } from '../ui/SettingsRow';

export function DataExportRow(): ReactElement {
  const { t } = useTranslation('accounts');
  const { saveFile, isSaving } = useGeneratedDownload();
  return (
    <SettingsRow
      icon="download-outline"
      label={t('dataExport.action')}
      description={isSaving ? t('dataExport.saving') : t('dataExport.description')}
      loading={isSaving}
      onPress={() => void saveFile('/me/export.zip')}
    />
  );
}
