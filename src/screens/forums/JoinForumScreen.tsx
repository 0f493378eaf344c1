import { JOIN_CODE_LENGTH } from '@quadside/rules/forums/joinCodes';
import { joinForumSchema } from '@quadside/rules/forums/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../components/common/FormTextField';
import { Screen } from '../../components/common/Screen';
import { JoinRequestStatus } from '../../components/forums/JoinRequestStatus';
import { Button } from '../../components/ui/Button';
import { useForm } from '../../hooks/useForm';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/types';
import { useJoinForumMutation } from '../../store/api/membershipsApi';
import { textVariants } from '../../styles/typography';

export function JoinForumScreen({ navigation, route }: ScreenProps<'JoinForum'>): ReactElement {
  const { t } = useTranslation(['forums', 'common']);
  const isOffline = useIsOffline();
  const [joinForum, { data: membership }] = useJoinForumMutation();
  const invitationCode = route.params?.joinCode;
  const form = useForm({
    initialValues: { joinCode: invitationCode ?? '' },
    schema: joinForumSchema,
    onSubmit: async (input) => {
      const { forumId, status } = await joinForum(input).unwrap();
      if (status === 'active' && navigation.isFocused()) navigation.replace('Forum', { forumId });
    },
  });

  if (membership?.status === 'pending') {
    return (
      <Screen title={t('join.title')}>
        <JoinRequestStatus request={membership} />
      </Screen>
    );
  }
  return (
    <Screen scrollable title={t('join.title')}>
      <FormTextField
        form={form}
        name="joinCode"
        label={t('joinCode.label')}
        hint={
          invitationCode
            ? t('common:links.invitationHint')
            : t('join.codeHint', { length: JOIN_CODE_LENGTH })
        }
        style={styles.code}
        autoFocus={!invitationCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Button
        size="large"
        label={t('join.submit')}
        loading={form.isSubmitting}
        disabled={isOffline}
        onPress={form.submit}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A lineHeight misaligns the text of a single-line input on iOS.
  code: { ...textVariants.codeLarge, lineHeight: undefined },
});
