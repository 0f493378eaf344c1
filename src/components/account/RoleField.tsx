import { USER_ROLES, type UserRole } from '@quadside/rules/accounts/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FieldStateProps } from '../../hooks/useInvalidFieldFocus';
import { fonts } from '../../styles/typography';
import { ChoiceRow } from '../ui/ChoiceRow';
import { FieldError } from '../ui/FieldError';
import type { GlyphName } from '../ui/Icon';
import { SettingsGroup } from '../ui/SettingsGroup';
import { Text } from '../ui/Text';

const ROLE_ICONS: Record<UserRole, GlyphName> = {
  student: 'school-outline',
  lecturer: 'human-male-board',
};

interface RoleFieldProps extends FieldStateProps {
  value: UserRole | null;
  onChange: (role: UserRole) => void;
}

export function RoleField({
  value,
  readOnly,
  error,
  focusRef,
  onChange,
}: RoleFieldProps): ReactElement {
  const { t } = useTranslation('accounts');
  return (
    <View role="radiogroup" aria-label={t('fields.role')} style={styles.field}>
      <Text variant="label" style={fonts.bold}>
        {t('fields.role')}
      </Text>
      <SettingsGroup hint={error ? undefined : t('fields.roleHint')}>
        {USER_ROLES.map((role, index) => (
          <ChoiceRow
            key={role}
            ref={index === 0 ? focusRef : undefined}
            role="radio"
            icon={ROLE_ICONS[role]}
            label={t(`roles.${role}.label`)}
            description={t(`roles.${role}.description`)}
            checked={role === value}
            disabled={readOnly}
            onPress={() => onChange(role)}
          />
        ))}
      </SettingsGroup>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
