import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAccountForm } from '../../components/account/DeleteAccountForm';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { useGetDeletionPreviewQuery } from '../../store/api/accountsApi';
import { ACCOUNT_TAB } from './accountTab';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  const previewQuery = useGetDeletionPreviewQuery(undefined, { refetchOnFocus: true });

  return (
    <Screen title={t('deletion.title')} parent={ACCOUNT_TAB} scrollable>
      <QueryContent query={previewQuery}>
        {({ forums }) => <DeleteAccountForm forums={forums} onFailure={previewQuery.refetch} />}
      </QueryContent>
    </Screen>
  );
}
