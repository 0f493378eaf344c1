import type { ReportedContent } from '@quadside/rules/safety/types';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsArchived } from '../../hooks/useIsArchived';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { buildBottomBorder } from '../../styles/borders';
import { radius, sizes, spacing } from '../../styles/scales';
import { RichText } from '../markup/RichText';
import { Byline } from '../posts/Byline';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';
import { ReportedPostContent } from './ReportedPostContent';
import { useReportActions } from './useReportActions';

interface ReportedContentRowProps {
  item: ReportedContent;
}

export const ReportedContentRow = memo(function ReportedContentRow({
  item,
}: ReportedContentRowProps): ReactElement {
  const { t } = useTranslation(['safety', 'common']);
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const { post, comment, reporterCount, reasons, notes } = item;
  const isArchived = useIsArchived(post.forumId);
  const { isSaving, dismissReports, confirmDeletion } = useReportActions(item);
  const decisionProps = { size: 'small', disabled: isSaving || isArchived } as const;

  return (
    <View role="article" style={styles.row}>
      <Text variant="bodyBold">
        {t(comment ? 'reports.comment' : 'reports.post', { count: reporterCount })}
      </Text>
      <View style={styles.reasons}>
        {reasons.map((reason) => (
          <StatusPill key={reason} tone="warning" label={t(`reasons.${reason}`)} />
        ))}
      </View>
      {[...new Set(notes)].map((note) => (
        <Text key={note} variant="caption" tone="muted">
          {t('reports.note', { note })}
        </Text>
      ))}
      <View style={styles.content}>
        <Byline content={comment ?? post} isCompact menu={null} />
        {comment ? <RichText text={comment.body} /> : <ReportedPostContent post={post} />}
      </View>
      <ButtonRow>
        <Button
          size="small"
          variant="outline"
          label={t('reports.open')}
          onPress={() => navigation.navigate('Post', { postId: post.id, commentId: comment?.id })}
        />
        <Button
          {...decisionProps}
          variant="outline"
          label={t('reports.dismiss')}
          onPress={dismissReports}
        />
        <Button
          {...decisionProps}
          variant="dangerOutline"
          label={t('common:actions.delete')}
          onPress={confirmDeletion}
        />
      </ButtonRow>
    </View>
  );
});

const buildStyles = defineStyles((palette) => ({
  row: { ...buildBottomBorder(palette), gap: spacing.sm, padding: sizes.gutter },
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  content: { gap: 2, padding: spacing.md, borderRadius: radius.md, backgroundColor: palette.panel },
}));
