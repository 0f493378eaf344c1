import type { Post } from '@quadside/rules/posts/types';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { useFontScale } from '../../hooks/useFontScale';
import { spacing } from '../../styles/scales';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';

interface BylineProps {
  content: Pick<Post, 'author' | 'createdAt' | 'editedAt'>;
  isCompact?: boolean;
  /** Replaces the "Lecturer" tag. */
  status?: ReactNode;
  menu: ReactNode;
}

/** The author and age of a post or a comment. */
export function Byline({ content, isCompact = false, status, menu }: BylineProps): ReactElement {
  const { t } = useTranslation(['posts', 'questions']);
  const { formatAge } = useDateFormatters();
  const fontScale = useFontScale();
  const { author, createdAt, editedAt } = content;
  const isAgeWide = Boolean(editedAt) || fontScale > 1;

  return (
    <View style={styles.line}>
      <View style={styles.details}>
        <View style={[styles.nameAndAge, isAgeWide && styles.wrapped]}>
          <Text
            variant={isCompact ? 'captionBold' : 'bodyBold'}
            numberOfLines={1}
            style={styles.name}
          >
            {/* A socket event is sent once for the readers of every language. */}
            {author.id === null ? t('anonymousAuthor') : author.name}
          </Text>
          <Text variant={isCompact ? 'caption' : 'body'} tone="muted" style={styles.age}>
            {t(editedAt ? 'ageEdited' : 'age', { age: formatAge(createdAt) })}
          </Text>
        </View>
        {status ?? (author.teaches && <StatusPill label={t('lecturer')} />)}
        {author.anonymous && author.id !== null && (
          <StatusPill label={t('questions:anonymous.label')} tone="muted" />
        )}
      </View>
      {menu}
    </View>
  );
}

const styles = StyleSheet.create({
  // The menu's touch target overlaps the text below, and must stay above it.
  line: { flexDirection: 'row', alignItems: 'flex-start', zIndex: 1, pointerEvents: 'box-none' },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    pointerEvents: 'none',
  },
  nameAndAge: { flexDirection: 'row', flexShrink: 1, gap: spacing.xs },
  // A wide age would leave no room for the name beside it.
  wrapped: { flexWrap: 'wrap', rowGap: 0 },
  name: { flexShrink: 1 },
  age: { flexShrink: 0, maxWidth: '100%' },
});
