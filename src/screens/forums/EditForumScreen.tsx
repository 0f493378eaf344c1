import { canEditForum } from '@quadside/rules/forums/permissions';
import type { UpdateForumInput } from '@quadside/rules/forums/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hideRestoredData } from '../../components/common/hideRestoredData';
import { getVisibleData, QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { ForumForm } from '../../components/forums/ForumForm';
import { useSnackbar } from '../../components/ui/Snackbar';
import { StatusBlock } from '../../components/ui/StatusBlock';
import type { ScreenProps, ScreenTarget } from '../../navigation/types';
import { useGetForumQuery, useUpdateForumMutation } from '../../store/api/forumsApi';

export function EditForumScreen({ route }: ScreenProps<'EditForum'>): ReactElement {
  const { t } = useTranslation(['forums', 'common']);
  const showSnackbar = useSnackbar();
  const { forumId } = route.params;
  const query = hideRestoredData(useGetForumQuery(forumId, { refetchOnMountOrArgChange: false }));
  const [updateForum] = useUpdateForumMutation();
  const forum = getVisibleData(query);
  const parent: ScreenTarget = { name: 'Forum', params: { forumId, tab: 'settings' } };

  /** Sending an unedited field would revert a change that was made on another device. */
  async function saveChanges(changes: UpdateForumInput): Promise<void> {
    await updateForum({ forumId, ...changes }).unwrap();
    showSnackbar(t('edit.done'));
  }

  if (forum && canEditForum(forum.membership)) {
    return (
      <ForumForm
        type={forum.type}
        forum={forum}
        title={t(`edit.title.${forum.type}`)}
        submitLabel={t('common:actions.save')}
        parent={parent}
        onSave={(_input, changes) => saveChanges(changes)}
      />
    );
  }
  return (
    <Screen variant="editor" title={t('common:actions.edit')} parent={parent}>
      <QueryContent query={query}>
        {() => <StatusBlock status="empty" icon="lock-outline" title={t('edit.ownerOnly')} />}
      </QueryContent>
    </Screen>
  );
}
