import { LANGUAGE_NAMES } from '@quadside/rules/common/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { LanguageSheet } from './LanguageSheet';

export function LanguageSection(): ReactElement {
  const { t } = useTranslation('accounts');
  const language = useLanguage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon="translate"
          label={t('language.title')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setIsSheetVisible(true)}
        />
      </SettingsGroup>
      <LanguageSheet visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
