import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { appearanceModeChanged, selectAppearanceMode } from '../../store/preferencesSlice';
import { ChoiceRow } from '../ui/ChoiceRow';
import { SettingsGroup } from '../ui/SettingsGroup';

const APPEARANCE_OPTIONS = [
  { mode: 'system', icon: 'theme-light-dark' },
  { mode: 'light', icon: 'weather-sunny' },
  { mode: 'dark', icon: 'weather-night' },
] as const;

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation('accounts');
  const dispatch = useAppDispatch();
  const currentMode = useAppSelector(selectAppearanceMode);
  return (
    <SettingsGroup role="radiogroup" title={t('profile.theme')}>
      {APPEARANCE_OPTIONS.map(({ mode, icon }) => (
        <ChoiceRow
          key={mode}
          role="radio"
          icon={icon}
          label={t(`profile.themes.${mode}`)}
          checked={mode === currentMode}
          onPress={() => dispatch(appearanceModeChanged(mode))}
        />
      ))}
    </SettingsGroup>
  );
}
