import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { RequestForm } from '../../components/extensions/RequestForm';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useGoBack } from '../../hooks/useGoBack';
import type { ScreenProps, ScreenTarget } from '../../navigation/types';
import { useGetStudentExtensionQuery } from '../../store/api/extensionsApi';
import { useGetPostQuery } from '../../store/api/postsApi';

export function RequestExtensionScreen({ route }: ScreenProps<'RequestExtension'>): ReactElement {
  const { t } = useTranslation('extensions');
  const { postId } = route.params;
  const parent: ScreenTarget = { name: 'Post', params: { postId } };
  const goBack = useGoBack(parent);
  const { id: userId } = useCurrentUser();
  const query = useGetStudentExtensionQuery({ postId, userId });
  const { currentData: post } = useGetPostQuery(postId, { refetchOnMountOrArgChange: false });

  return (
    <Screen
      variant="editor"
      title={t('request.title')}
      subtitle={post?.assignment?.title}
      parent={parent}
      scrollable
    >
      <QueryContent query={query}>
        {({ request }) => (
          <RequestForm
            postId={postId}
            deadline={post?.assignment?.deadline}
            pendingRequest={request?.status === 'pending' ? request : null}
            onSent={goBack}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
