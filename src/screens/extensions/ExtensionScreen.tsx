import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { ExtensionForm } from '../../components/extensions/ExtensionForm';
import { ExtensionRow } from '../../components/extensions/ExtensionRow';
import { RequestCard } from '../../components/extensions/RequestCard';
import { useGoBack } from '../../hooks/useGoBack';
import type { ScreenProps, ScreenTarget } from '../../navigation/types';
import { useGetStudentExtensionQuery } from '../../store/api/extensionsApi';
import { useGetPostQuery } from '../../store/api/postsApi';
import { sizes } from '../../styles/scales';

export function ExtensionScreen({ route }: ScreenProps<'Extension'>): ReactElement {
  const { t } = useTranslation('extensions');
  const { postId, userId } = route.params;
  const parent: ScreenTarget = { name: 'Extensions', params: { postId } };
  const goBack = useGoBack(parent);
  const query = useGetStudentExtensionQuery({ postId, userId });
  const postQuery = useGetPostQuery(postId, { refetchOnMountOrArgChange: false });

  return (
    <Screen
      title={t('grant.title')}
      subtitle={postQuery.currentData?.assignment?.title}
      parent={parent}
      scrollable
    >
      <QueryContent query={query}>
        {(studentExtension) => (
          <>
            <View style={styles.studentRow}>
              <ExtensionRow studentExtension={studentExtension} />
            </View>
            {studentExtension.request && <RequestCard request={studentExtension.request} />}
            <QueryContent query={postQuery}>
              {(post) => (
                <ExtensionForm post={post} studentExtension={studentExtension} onDone={goBack} />
              )}
            </QueryContent>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  studentRow: { marginHorizontal: -sizes.gutter, marginTop: -sizes.gutter },
});
