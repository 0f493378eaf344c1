import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { isUnavailable } from '../../services/apiError';
import { useGetForumQuery } from '../../store/api/forumsApi';
import { buildBottomBorder } from '../../styles/borders';
import { sizes, spacing } from '../../styles/scales';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';

interface ForumLoadFailureProps {
  forumId: string;
}

/** For a screen that works without its forum, but then lacks the controls that depend on it. */
export function ForumLoadFailure({ forumId }: ForumLoadFailureProps): ReactElement | null {
  const { t } = useTranslation(['forums', 'common']);
  const styles = useStyles(buildStyles);
  const { currentData, error, isFetching, refetch } = useGetForumQuery(forumId, {
    refetchOnMountOrArgChange: false,
  });

  if (currentData || !error || isUnavailable(error)) return null;
  return (
    <View style={styles.row}>
      <View style={styles.message}>
        <FieldError message={t('optionsMissing')} />
      </View>
      <Button
        size="small"
        variant="outline"
        label={t('common:actions.retry')}
        loading={isFetching}
        onPress={refetch}
      />
    </View>
  );
}

const buildStyles = defineStyles((palette) => ({
  row: {
    ...buildBottomBorder(palette),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.sm,
  },
  message: { flex: 1 },
}));
