import { canCreateForum } from '@quadside/rules/forums/permissions';
import type { CreateForumInput } from '@quadside/rules/forums/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { EDITABLE_FORUM_FIELDS, ForumForm } from '../../components/forums/ForumForm';
import { useSnackbar } from '../../components/ui/Snackbar';
import { StatusBlock } from '../../components/ui/StatusBlock';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../navigation/types';
import { useCreateForumMutation, useUpdateForumMutation } from '../../store/api/forumsApi';

export function CreateForumScreen({ navigation, route }: ScreenProps<'CreateForum'>): ReactElement {
  const { t } = useTranslation('forums');
  const user = useCurrentUser();
  const showSnackbar = useSnackbar();
  const [createForum] = useCreateForumMutation();
  const [updateForum] = useUpdateForumMutation();
  const type = route.params.type === 'class' ? 'class' : 'discussion';
  const title = t(`create.title.${type}`);

  async function saveForum(input: CreateForumInput): Promise<void> {
    const forum = await createForum(input).unwrap();
    if (EDITABLE_FORUM_FIELDS.some((field) => (input[field] ?? '') !== (forum[field] ?? ''))) {
      // An earlier attempt was stored but its response was lost, and the form has changed since.
      const { type, clientId, ...changes } = input;
      await updateForum({ forumId: forum.id, ...changes }).unwrap();
    }
    showSnackbar(t('create.done'));
  }

  if (canCreateForum(user.role, type)) {
    return (
      <ForumForm type={type} title={title} submitLabel={t('create.submit')} onSave={saveForum} />
    );
  }
  return (
    <Screen variant="editor" title={title}>
      <StatusBlock
        status="empty"
        icon="lock-outline"
        title={t('create.lecturersOnly')}
        action={{
          label: t('create.title.discussion'),
          onPress: () => navigation.setParams({ type: 'discussion' }),
        }}
      />
    </Screen>
  );
}
