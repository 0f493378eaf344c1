import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

interface PickerProblemsProps {
  picker: { problems: string[]; isPermissionDenied: boolean };
}

/** Explains why the last selection, or part of it, was not attached. */
export function PickerProblems({ picker }: PickerProblemsProps): ReactElement | null {
  const { t } = useTranslation('files');
  if (picker.problems.length === 0) return null;
  return (
    <>
      <Banner
        variant="box"
        tone="error"
        icon="alert-circle-outline"
        message={picker.problems.join('\n')}
      />
      {picker.isPermissionDenied && (
        <Button variant="text" label={t('openSettings')} onPress={() => Linking.openSettings()} />
      )}
    </>
  );
}
