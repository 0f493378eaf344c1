import { updateAccountSchema } from '@quadside/rules/accounts/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NAME_INPUT_PROPS } from '../../components/account/inputProps';
import { FormTextField } from '../../components/common/FormTextField';
import { Screen } from '../../components/common/Screen';
import { Button } from '../../components/ui/Button';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useGoBack } from '../../hooks/useGoBack';
import { useResetOnSavedChange } from '../../hooks/useResetOnSavedChange';
import { useGetAccountQuery, useUpdateAccountMutation } from '../../store/api/accountsApi';
import { ACCOUNT_TAB } from './accountTab';

export function EditNameScreen(): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const { name } = useCurrentUser();
  const goBack = useGoBack(ACCOUNT_TAB);
  const [updateAccount] = useUpdateAccountMutation();
  const form = useForm({
    initialValues: { name },
    schema: updateAccountSchema,
    async onSubmit(changes) {
      await updateAccount(changes).unwrap();
      allowLeaving();
      goBack();
    },
  });
  const allowLeaving = useDiscardGuard(form.isDirty);
  // After a link, `name` is the stored one until this request updates it.
  useGetAccountQuery(undefined, { refetchOnMountOrArgChange: false });
  useResetOnSavedChange(name, (savedName) => form.values.name === savedName, form.reset);

  return (
    <Screen
      variant="editor"
      title={t('profile.editName')}
      parent={ACCOUNT_TAB}
      scrollable
      actions={
        <Button
          size="small"
          label={t('common:actions.save')}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <FormTextField
        form={form}
        name="name"
        label={t('fields.name')}
        hint={t('fields.nameHint')}
        {...NAME_INPUT_PROPS}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}
