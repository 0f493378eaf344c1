import type { UserSummary } from '@quadside/rules/accounts/types';
import type { ForumDeparture } from '@quadside/rules/forums/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/scales';
import { DepartureWarnings } from '../forums/DepartureWarnings';
import { SuccessorField } from '../forums/SuccessorField';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';

interface ForumDepartureListProps {
  forums: ForumDeparture[];
  disabled: boolean;
  onSuccessorChange: (forumId: string, successor: UserSummary) => void;
}

export function ForumDepartureList({
  forums,
  disabled,
  onSuccessorChange,
}: ForumDepartureListProps): ReactElement | null {
  const { t } = useTranslation('accounts');
  if (forums.length === 0) return null;
  return (
    <View style={styles.list}>
      <SectionHeader flush title={t('deletion.forums')} />
      {forums.map((forum) => (
        <Card key={forum.id} title={forum.name}>
          <DepartureWarnings forumType={forum.type} preview={forum} />
          {forum.successor && (
            <SuccessorField
              forum={forum}
              value={forum.successor}
              disabled={disabled}
              onChange={(successor) => onSuccessorChange(forum.id, successor)}
            />
          )}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
