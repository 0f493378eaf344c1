import { LANGUAGE_NAMES, LANGUAGES } from '@quadside/rules/common/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { LanguageChoice } from '../../localization/applyLanguage';
import { chooseLanguage } from '../../store/languageThunks';
import { selectLanguageChoice } from '../../store/preferencesSlice';
import { ChoiceRow } from '../ui/ChoiceRow';
import type { ModalVisibilityProps } from '../ui/Modal';
import { SettingsGroup } from '../ui/SettingsGroup';
import { Sheet } from '../ui/Sheet';
import { useSnackbar } from '../ui/Snackbar';

const CHOICES = ['system', ...LANGUAGES] as const;

export function LanguageSheet({ visible, onClose }: ModalVisibilityProps): ReactElement {
  const { t } = useTranslation('accounts');
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const currentChoice = useAppSelector(selectLanguageChoice);

  async function handleChoice(choice: LanguageChoice): Promise<void> {
    onClose();
    const isApplied = await dispatch(chooseLanguage(choice));
    if (!isApplied) showSnackbar(t('language.loadFailed'));
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={t('language.title')}>
      <SettingsGroup role="radiogroup" hint={t('language.hint')}>
        {CHOICES.map((choice) => (
          <ChoiceRow
            key={choice}
            role="radio"
            label={choice === 'system' ? t('language.system') : LANGUAGE_NAMES[choice]}
            checked={choice === currentChoice}
            onPress={() => void handleChoice(choice)}
          />
        ))}
      </SettingsGroup>
    </Sheet>
  );
}
