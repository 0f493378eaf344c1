import type { Mention } from '@quadside/rules/mentions/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { useListMentionCandidatesQuery } from '../../store/api/moderationApi';
import { buildRoundedBorder } from '../../styles/borders';
import { radius, sizes, spacing } from '../../styles/scales';
import { UserAvatar } from '../common/UserAvatar';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

// Few enough to fit above a keyboard. The half row shows that the list scrolls.
const VISIBLE_ROW_COUNT = 3.5;

interface MentionPickerProps {
  /** The `aria-controls` of the input that the suggestions are for. */
  id: string;
  forumId: string;
  searchText: string;
  onSelect: (mention: Mention) => void;
  style?: StyleProp<ViewStyle>;
}

/** Lists the matching members. Without a match it shows nothing, since `@` has other uses. */
export function MentionPicker({
  id,
  forumId,
  searchText,
  onSelect,
  style,
}: MentionPickerProps): ReactElement | null {
  const { t } = useTranslation(['moderation', 'posts']);
  const styles = useStyles(buildStyles);
  const viewer = useCurrentUser();
  const { data, isError } = useListMentionCandidatesQuery({ forumId, searchText });
  const members = data?.items.filter(({ userId }) => userId !== viewer.id) ?? [];
  if (isError || members.length === 0) return null;

  return (
    <ScrollView
      id={id}
      role="group"
      aria-label={t('mentionSuggestions')}
      keyboardShouldPersistTaps="always"
      style={[styles.list, style]}
    >
      {members.map(({ userId, user, teaches }) => (
        <Touchable
          key={userId}
          aria-label={t('mention', { name: user.name })}
          onPress={() => onSelect({ userId, name: user.name })}
          style={styles.row}
        >
          <UserAvatar user={user} size={28} />
          <Text variant="bodyBold" numberOfLines={1} style={styles.name}>
            {user.name}
          </Text>
          {teaches && <StatusPill label={t('posts:lecturer')} />}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const buildStyles = defineStyles((palette) => ({
  list: {
    ...buildRoundedBorder(palette, radius.md),
    flexGrow: 0,
    minHeight: sizes.touchTarget,
    maxHeight: VISIBLE_ROW_COUNT * sizes.touchTarget,
    backgroundColor: palette.elevated,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  name: { flexShrink: 1 },
}));
