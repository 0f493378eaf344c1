import { useTranslation } from 'react-i18next';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useSetClassArchivedMutation } from '../../store/api/forumsApi';
import { useSnackbar } from '../ui/Snackbar';

/** Returns a function that archives or restores the class and reports the outcome. */
export function useSetArchived(forumId: string): (isArchived: boolean) => Promise<void> {
  const { t } = useTranslation('archive');
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const [setClassArchived] = useSetClassArchivedMutation();

  return async (isArchived) => {
    const { error } = await setClassArchived({ forumId, isArchived });
    if (error) showError(error);
    else showSnackbar(t(isArchived ? 'archived' : 'restored'));
  };
}
