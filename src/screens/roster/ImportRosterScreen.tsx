import { canManageRoster } from '@quadside/rules/roster/permissions';
import type { RosterImportResult } from '@quadside/rules/roster/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { TeacherGuard } from '../../components/forums/TeacherGuard';
import { RosterCorrections } from '../../components/roster/RosterCorrections';
import { RosterImportOutcome } from '../../components/roster/RosterImportOutcome';
import { RosterPreviewList } from '../../components/roster/RosterPreviewList';
import { RosterSourceForm } from '../../components/roster/RosterSourceForm';
import { useRosterPreview } from '../../components/roster/useRosterPreview';
import { Button } from '../../components/ui/Button';
import { PageFooter } from '../../components/ui/PageFooter';
import { Text } from '../../components/ui/Text';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useGoBack } from '../../hooks/useGoBack';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/types';
import { importRoster, type RosterUpload } from '../../store/api/rosterApi';

export function ImportRosterScreen({ route }: ScreenProps<'ImportRoster'>): ReactElement {
  const { forumId } = route.params;
  const parent = { name: 'Roster', params: { forumId } } as const;
  const { t } = useTranslation('roster');
  const dispatch = useAppDispatch();
  const showError = useErrorSnackbar();
  const isOffline = useIsOffline();
  const goBack = useGoBack(parent);
  const previewState = useRosterPreview(forumId);
  const { previewedUpload, pendingUpload } = previewState;
  const [text, setText] = useState('');
  const [isImporting, setIsImporting] = useState(false);
  const [result, setResult] = useState<RosterImportResult | null>(null);
  useDiscardGuard(result === null && (previewedUpload !== null || text.trim() !== ''));

  async function submitImport(upload: RosterUpload): Promise<void> {
    setIsImporting(true);
    await dispatch(importRoster(forumId, upload)).then(setResult, showError);
    setIsImporting(false);
  }

  const screenProps = { variant: 'editor', title: t('import.title'), parent } as const;
  if (result) {
    return (
      <Screen {...screenProps}>
        <RosterImportOutcome result={result} onClose={goBack} />
      </Screen>
    );
  }
  if (!previewedUpload) {
    return (
      <Screen {...screenProps} scrollable>
        <TeacherGuard forumId={forumId} isPermitted={canManageRoster}>
          <RosterSourceForm previewState={previewState} text={text} onChangeText={setText} />
        </TeacherGuard>
      </Screen>
    );
  }

  const { upload, preview } = previewedUpload;
  const footer = (
    <PageFooter>
      {preview.rows.length > 0 && (
        <Text variant="caption" tone="muted" align="center">
          {t('import.submitHint')}
        </Text>
      )}
      <Button
        size="large"
        label={t('import.submit', { count: preview.rows.length })}
        loading={isImporting}
        disabled={isOffline || pendingUpload !== null || preview.rows.length === 0}
        onPress={() => submitImport(upload)}
      />
    </PageFooter>
  );
  return (
    <Screen {...screenProps} footer={footer}>
      <RosterPreviewList
        preview={preview}
        header={<RosterCorrections {...previewedUpload} previewState={previewState} />}
      />
    </Screen>
  );
}
