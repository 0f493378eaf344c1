import { confirmDeletionSchema, DELETION_KEYWORD } from '@quadside/rules/accounts/schemas';
import type { UserSummary } from '@quadside/rules/accounts/types';
import type { ForumDeparture } from '@quadside/rules/forums/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useForm } from '../../hooks/useForm';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useDeleteAccountMutation } from '../../store/api/accountsApi';
import { signOut } from '../../store/sessionThunks';
import { FormTextField } from '../common/FormTextField';
import { Button } from '../ui/Button';
import { useSnackbar } from '../ui/Snackbar';
import { DeletionConsequences } from './DeletionConsequences';
import { ForumDepartureList } from './ForumDepartureList';

interface DeleteAccountFormProps {
  forums: ForumDeparture[];
  /** `forums` may be out of date when the deletion fails. */
  onFailure: () => unknown;
}

export function DeleteAccountForm({ forums, onFailure }: DeleteAccountFormProps): ReactElement {
  const { t } = useTranslation('accounts');
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const isOffline = useIsOffline();
  const showSnackbar = useSnackbar();
  const [deleteAccount] = useDeleteAccountMutation();
  const [chosenSuccessors, setChosenSuccessors] = useState<Record<string, UserSummary>>({});
  const departures = forums.map((forum) => ({
    ...forum,
    successor: forum.successor && (chosenSuccessors[forum.id] ?? forum.successor),
  }));

  function signOutWithMessage(message: string): Promise<void> {
    showSnackbar(message);
    return dispatch(signOut(user.id));
  }

  const form = useForm({
    initialValues: { keyword: '' },
    schema: confirmDeletionSchema,
    async onSubmit() {
      // Default successors are sent too, so that the server refuses an outcome that was not shown.
      const successors = departures.flatMap(({ id, successor }) =>
        successor ? [{ forumId: id, userId: successor.id }] : [],
      );
      await deleteAccount({ successors }).unwrap();
      await signOutWithMessage(t('deletion.done'));
    },
    onError(error) {
      // The deletion revokes the token, so a 401 can overtake its response or answer its retry.
      const hasSessionEnded =
        error.kind === 'cancelled' || (error.kind === 'server' && error.status === 401);
      if (hasSessionEnded) void signOutWithMessage(t('deletion.unconfirmed'));
      else onFailure();
      return hasSessionEnded;
    },
  });

  return (
    <>
      <DeletionConsequences />
      <ForumDepartureList
        forums={departures}
        disabled={form.isReadOnly}
        onSuccessorChange={(forumId, successor) =>
          setChosenSuccessors({ ...chosenSuccessors, [forumId]: successor })
        }
      />
      <FormTextField
        form={form}
        name="keyword"
        label={t('deletion.keywordLabel', { keyword: DELETION_KEYWORD })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Button
        size="large"
        variant="danger"
        label={t('deletion.title')}
        loading={form.isSubmitting}
        disabled={isOffline}
        onPress={form.submit}
      />
    </>
  );
}
