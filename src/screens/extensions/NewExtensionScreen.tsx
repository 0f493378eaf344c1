import type { Member } from '@quadside/rules/forums/types';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItem } from 'react-native';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { UserAvatar } from '../../components/common/UserAvatar';
import { MemberList } from '../../components/forums/MemberList';
import { ListRow } from '../../components/ui/ListRow';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../navigation/types';
import { useGetPostQuery } from '../../store/api/postsApi';

export function NewExtensionScreen({
  route,
  navigation,
}: ScreenProps<'NewExtension'>): ReactElement {
  const { t } = useTranslation('extensions');
  const { postId } = route.params;
  const { id: viewerId } = useCurrentUser();
  const query = useGetPostQuery(postId, { refetchOnMountOrArgChange: false });

  const renderStudent = useCallback<ListRenderItem<Member>>(
    ({ item: { user, email } }) => (
      <ListRow
        title={user.name}
        subtitle={email}
        leading={<UserAvatar user={user} />}
        onPress={() => navigation.replace('Extension', { postId, userId: user.id })}
      />
    ),
    [navigation, postId],
  );

  return (
    <Screen
      title={t('list.chooseStudent')}
      subtitle={query.currentData?.assignment?.title}
      parent={{ name: 'Extensions', params: { postId } }}
    >
      <QueryContent query={query} skeleton={<SkeletonRows />}>
        {({ forumId }) => (
          <MemberList
            forumId={forumId}
            isExcluded={({ user, teaches }) => teaches || user.id === viewerId}
            renderItem={renderStudent}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
