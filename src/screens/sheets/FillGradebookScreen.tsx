import { canSeeGradebook } from '@quadside/rules/gradebook/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { TeacherGuard } from '../../components/forums/TeacherGuard';
import { FillInForm } from '../../components/sheets/FillInForm';
import { FillInResultActions } from '../../components/sheets/FillInResultActions';
import { FillInSummary } from '../../components/sheets/FillInSummary';
import { UnmatchedList } from '../../components/sheets/UnmatchedList';
import { useFillIn } from '../../components/sheets/useFillIn';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { PageFooter } from '../../components/ui/PageFooter';
import { StatusBlock } from '../../components/ui/StatusBlock';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/types';

export function FillGradebookScreen({ route }: ScreenProps<'FillGradebook'>): ReactElement {
  const { forumId } = route.params;
  const { t } = useTranslation('sheets');
  const isOffline = useIsOffline();
  const fillIn = useFillIn(forumId);
  const { source, result, pairs, isLoading, fieldErrors } = fillIn;
  const screenProps = {
    title: t('title'),
    parent: { name: 'Gradebook', params: { forumId } },
  } as const;

  if (!source) {
    return (
      <Screen {...screenProps} scrollable>
        <TeacherGuard forumId={forumId} isPermitted={canSeeGradebook}>
          <StatusBlock
            status="empty"
            icon="file-table-outline"
            title={t('introTitle')}
            message={t('introMessage')}
          >
            <Button
              label={t('chooseFile')}
              loading={isLoading}
              disabled={isOffline}
              onPress={fillIn.pickFile}
            />
            {fieldErrors.file && (
              <Banner
                variant="box"
                tone="error"
                icon="alert-circle-outline"
                message={fieldErrors.file}
              />
            )}
          </StatusBlock>
        </TeacherGuard>
      </Screen>
    );
  }

  const footer = (
    <PageFooter>
      {result ? (
        <FillInResultActions file={result.file} onChangePairs={fillIn.clearResult} />
      ) : (
        <Button
          size="large"
          label={t('submit')}
          loading={isLoading}
          disabled={isOffline || pairs.length === 0 || source.preview.matchedCount === 0}
          onPress={() => fillIn.submitPairs(source.upload)}
        />
      )}
    </PageFooter>
  );
  // The keys make each step start at the top of its list.
  return (
    <Screen {...screenProps} footer={footer}>
      {result ? (
        <UnmatchedList key="result" report={result} header={<FillInSummary counts={result} />} />
      ) : (
        <UnmatchedList
          key="preview"
          report={source.preview}
          header={<FillInForm {...source} fillIn={fillIn} />}
        />
      )}
    </Screen>
  );
}
