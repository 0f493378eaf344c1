import { MAX_LENGTH } from '@quadside/rules/common/limits';
import { canMakePublic } from '@quadside/rules/forums/permissions';
import {
  createForumSchema,
  type CreateForumInput,
  type UpdateForumInput,
} from '@quadside/rules/forums/schemas';
import { FORUM_VISIBILITIES, type Forum, type ForumType } from '@quadside/rules/forums/types';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useGoBack } from '../../hooks/useGoBack';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenTarget } from '../../navigation/types';
import { createNextInputProps } from '../common/createNextInputProps';
import { FormTextField } from '../common/FormTextField';
import { Screen } from '../common/Screen';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { SettingsGroup } from '../ui/SettingsGroup';

export const EDITABLE_FORUM_FIELDS = ['name', 'courseCode', 'description', 'visibility'] as const;

const VISIBILITY_ICONS = { private: 'lock-outline', public: 'earth' } as const;

interface ForumFormProps {
  type: ForumType;
  /** The forum being edited; absent for a new one. */
  forum?: Forum;
  title: string;
  submitLabel: string;
  parent?: ScreenTarget;
  /** `changes` holds only the fields that the user edited. The form closes when this resolves. */
  onSave: (input: CreateForumInput, changes: UpdateForumInput) => Promise<void>;
}

export function ForumForm({
  type,
  forum,
  title,
  submitLabel,
  parent,
  onSave,
}: ForumFormProps): ReactElement {
  const { t } = useTranslation('forums');
  const goBack = useGoBack(parent);
  const isOffline = useIsOffline();
  const courseCodeRef = useRef<TextInput>(null);
  const descriptionRef = useRef<TextInput>(null);
  const [initialValues] = useState({
    name: forum?.name ?? '',
    courseCode: forum?.courseCode ?? '',
    description: forum?.description ?? '',
    visibility: forum?.visibility ?? (type === 'class' ? 'private' : 'public'),
  });
  // A failed attempt may have been stored, so its fields are sent again even if they were reverted.
  const [editedFields] = useState(() => new Set<keyof typeof initialValues>());
  const form = useForm({
    initialValues,
    schema: createForumSchema,
    toRequest: (values) => ({ ...values, type }),
    onSubmit: async (input, { values, clientId }): Promise<void> => {
      for (const field of EDITABLE_FORUM_FIELDS) {
        if (values[field] !== initialValues[field]) editedFields.add(field);
      }
      const changes = Object.fromEntries([...editedFields].map((field) => [field, input[field]]));
      await onSave({ ...input, clientId }, changes);
      allowLeaving();
      goBack();
    },
  });
  const allowLeaving = useDiscardGuard(form.isDirty);
  const isVisibilityLocked = forum !== undefined && !canMakePublic(forum.membership, forum);

  return (
    <Screen
      scrollable
      variant="editor"
      title={title}
      parent={parent}
      actions={
        <Button
          size="small"
          label={submitLabel}
          loading={form.isSubmitting}
          disabled={isOffline}
          onPress={form.submit}
        />
      }
    >
      <FormTextField
        form={form}
        name="name"
        label={t('form.name')}
        maxCharacters={MAX_LENGTH.forumName}
        autoFocus={!forum}
        {...createNextInputProps(type === 'class' ? courseCodeRef : descriptionRef)}
      />
      {type === 'class' && (
        <FormTextField
          ref={courseCodeRef}
          form={form}
          name="courseCode"
          label={t('form.courseCode')}
          hint={t('form.courseCodeHint')}
          maxCharacters={MAX_LENGTH.courseCode}
          autoCapitalize="characters"
          autoCorrect={false}
          {...createNextInputProps(descriptionRef)}
        />
      )}
      <FormTextField
        ref={descriptionRef}
        form={form}
        name="description"
        label={t('form.description')}
        hint={t('form.descriptionHint')}
        maxCharacters={MAX_LENGTH.forumDescription}
        multiline
        minLines={3}
      />
      <SettingsGroup
        role="radiogroup"
        title={t('form.visibility')}
        hint={isVisibilityLocked ? t('form.publicNeedsTeacher') : undefined}
      >
        {FORUM_VISIBILITIES.map((visibility) => (
          <ChoiceRow
            key={visibility}
            role="radio"
            icon={VISIBILITY_ICONS[visibility]}
            label={t(`visibility.${visibility}`)}
            description={t(`form.visibilityHint.${visibility}`)}
            checked={form.values.visibility === visibility}
            disabled={form.isReadOnly || (isVisibilityLocked && visibility === 'public')}
            onPress={() => form.setValue('visibility', visibility)}
          />
        ))}
      </SettingsGroup>
    </Screen>
  );
}
