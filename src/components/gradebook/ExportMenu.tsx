import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGeneratedDownload } from '../../hooks/useGeneratedDownload';
import { Menu } from '../ui/Menu';

interface ExportMenuProps {
  forumId: string;
}

export function ExportMenu({ forumId }: ExportMenuProps): ReactElement {
  const { t } = useTranslation(['gradebook', 'sheets']);
  const navigation = useAppNavigation();
  const { saveFile, isSaving } = useGeneratedDownload();
  return (
    <Menu
      icon="download-outline"
      label={t('export.label')}
      loading={isSaving}
      items={[
        {
          icon: 'file-excel-outline',
          label: t('export.xlsx'),
          onPress: () => void saveFile(`/forums/${forumId}/gradebook.xlsx`),
        },
        {
          icon: 'file-delimited-outline',
          label: t('export.csv'),
          onPress: () => void saveFile(`/forums/${forumId}/gradebook.csv`),
        },
        {
          icon: 'file-table-outline',
          label: t('sheets:title'),
          onPress: () => navigation.navigate('FillGradebook', { forumId }),
        },
      ]}
    />
  );
}
