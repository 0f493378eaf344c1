import { LANGUAGE_NAMES } from '@quadside/rules/common/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { Button } from '../ui/Button';
import { LanguageSheet } from './LanguageSheet';

export function LanguageButton(): ReactElement {
  const { t } = useTranslation('accounts');
  const name = LANGUAGE_NAMES[useLanguage()];
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button
        variant="mutedText"
        size="small"
        icon="translate"
        label={name}
        aria-label={t('language.current', { name })}
        onPress={() => setIsSheetVisible(true)}
      />
      <LanguageSheet visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
