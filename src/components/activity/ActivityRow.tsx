import type { Activity, ActivityKind } from '@quadside/rules/activity/types';
import { useLinkTo } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { spacing } from '../../styles/scales';
import { formatFacts } from '../../utils/formatFacts';
import { Avatar } from '../ui/Avatar';
import type { GlyphName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';

const KIND_ICONS: Record<ActivityKind, GlyphName> = {
  joinRequest: 'account-plus-outline',
  joinApproved: 'account-check-outline',
  lecturerJoined: 'account-plus-outline',
  report: 'flag-outline',
  extensionRequest: 'clock-plus-outline',
  extensionGranted: 'clock-plus-outline',
  extensionDeclined: 'clock-outline',
  extensionEnded: 'clock-outline',
  newAssignment: 'clipboard-text-outline',
  dueTimeMoved: 'calendar-clock-outline',
  eventMoved: 'calendar-clock-outline',
  grade: 'school-outline',
  reply: 'comment-outline',
  mention: 'at',
};

interface ActivityRowProps {
  activity: Activity;
}

export const ActivityRow = memo(function ActivityRow({ activity }: ActivityRowProps): ReactElement {
  const { t } = useTranslation('notifications');
  const { formatAge, formatDayAndTime, formatTimeRange } = useDateFormatters();
  const openPath = useLinkTo();
  const { kind, title, forumName, path, commentId, dueAt, eventTimes, seen, createdAt } = activity;
  const query = commentId ? `?commentId=${commentId}` : '';

  function formatBody(): string {
    if (dueAt) return t('activity.due', { time: formatDayAndTime(dueAt) });
    return eventTimes ? formatTimeRange(eventTimes.startsAt, eventTimes.endsAt) : activity.body;
  }

  const body = formatBody();
  return (
    <ListRow
      leading={<Avatar shape="square" icon={KIND_ICONS[kind]} />}
      title={title}
      // The sentence starts with a name, which can fill four lines of a small phone.
      titleLineCount={6}
      subtitle={body === forumName ? body : formatFacts(body, forumName)}
      trailing={
        <View style={styles.trailing}>
          <Text variant="small" tone="muted">
            {formatAge(createdAt)}
          </Text>
          {!seen && <StatusPill tone="accent" label={t('activity.unseen')} />}
        </View>
      }
      onPress={() => openPath(`/app/${path}${query}`)}
    />
  );
});

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: spacing.xs },
});
