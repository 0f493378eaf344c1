import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { spacing } from '../../styles/scales';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

const RSVP_OPTIONS = [
  { value: true, labelKey: 'rsvp.going', icon: 'check' },
  { value: false, labelKey: 'rsvp.notGoing', icon: 'close' },
] as const;

interface RsvpCardProps {
  going: boolean | null;
  onChange: (going: boolean) => void;
}

export function RsvpCard({ going, onChange }: RsvpCardProps): ReactElement {
  const { t } = useTranslation('events');
  const isOffline = useIsOffline();
  return (
    <Card title={t('rsvp.question')}>
      <View role="radiogroup" aria-label={t('rsvp.question')} style={styles.options}>
        {RSVP_OPTIONS.map(({ value, labelKey, icon }) => {
          const isChecked = value === going;
          return (
            <Button
              key={labelKey}
              role="radio"
              aria-checked={isChecked}
              variant={isChecked ? 'filled' : 'outline'}
              icon={isChecked ? icon : undefined}
              label={t(labelKey)}
              disabled={isOffline}
              onPress={() => onChange(value)}
              style={styles.option}
            />
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.sm },
  option: { flex: 1, paddingHorizontal: spacing.sm },
});
