import type { StudentExtension } from '@quadside/rules/extensions/types';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItem } from 'react-native';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { ExtensionRow } from '../../components/extensions/ExtensionRow';
import { FloatingButton } from '../../components/ui/FloatingButton';
import { StatusBlock } from '../../components/ui/StatusBlock';
import { useIsArchived } from '../../hooks/useIsArchived';
import type { ScreenProps } from '../../navigation/types';
import { useListExtensionsInfiniteQuery } from '../../store/api/extensionsApi';
import { useGetPostQuery } from '../../store/api/postsApi';

function getStudentId({ student }: StudentExtension): string {
  return student.id;
}

export function ExtensionsScreen({ route, navigation }: ScreenProps<'Extensions'>): ReactElement {
  const { t } = useTranslation('extensions');
  const { postId } = route.params;
  const query = useListExtensionsInfiniteQuery(postId);
  const { currentData: post } = useGetPostQuery(postId, { refetchOnMountOrArgChange: false });
  const canGrant = !useIsArchived(post?.forumId) && post?.assignment?.isGrader === true;
  const openStudentList = (): void => navigation.navigate('NewExtension', { postId });

  const renderRow = useCallback<ListRenderItem<StudentExtension>>(
    ({ item }) => (
      <ExtensionRow
        studentExtension={item}
        onPress={() => navigation.navigate('Extension', { postId, userId: item.student.id })}
      />
    ),
    [navigation, postId],
  );

  return (
    <Screen
      title={t('title')}
      subtitle={post?.assignment?.title}
      parent={{ name: 'Post', params: { postId } }}
    >
      <PagedList
        query={query}
        keyExtractor={getStudentId}
        renderItem={renderRow}
        hasFloatingButton={canGrant}
        empty={
          <StatusBlock
            status="empty"
            icon="clock-plus-outline"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={
              canGrant ? { label: t('list.chooseStudent'), onPress: openStudentList } : undefined
            }
          />
        }
      />
      {canGrant && <FloatingButton label={t('list.add')} onPress={openStudentList} />}
    </Screen>
  );
}
