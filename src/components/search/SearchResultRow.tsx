import type { MarkedText, SearchResult } from '@quadside/rules/search/types';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { spacing } from '../../styles/scales';
import { formatFacts } from '../../utils/formatFacts';
import { UserAvatar } from '../common/UserAvatar';
import { Byline } from '../posts/Byline';
import { buildPostRowStyle } from '../posts/postRowStyle';
import { Icon, type GlyphName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { HighlightedText } from './HighlightedText';

interface SearchResultRowProps {
  result: SearchResult;
}

export const SearchResultRow = memo(function SearchResultRow({
  result,
}: SearchResultRowProps): ReactElement {
  const { t } = useTranslation(['search', 'posts']);
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const { id, postId, postKind, title, excerpt } = result;
  const isComment = result.type === 'comment';
  const typeLabel = isComment ? t('comment') : t(`posts:kinds.${postKind}.screenTitle`);

  function openResult(): void {
    navigation.navigate('Post', isComment ? { postId, commentId: id } : { postId });
  }

  function renderLines(lines: MarkedText[], icon: GlyphName): ReactElement[] {
    return lines.map((line, index) => (
      <View key={index} style={styles.line}>
        <Icon name={icon} size={16} tone="muted" />
        <HighlightedText content={line} variant="caption" />
      </View>
    ));
  }

  return (
    <Touchable onPress={openResult} style={styles.row}>
      <UserAvatar user={result.author} />
      <View style={styles.content}>
        <Byline content={result} menu={null} />
        {title && <HighlightedText content={title} variant="bodyBold" />}
        {excerpt.text !== '' && <HighlightedText content={excerpt} />}
        {renderLines(result.details, postKind === 'event' ? 'map-marker-outline' : 'poll')}
        {renderLines(result.fileNames, 'paperclip')}
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {formatFacts(typeLabel, result.forum.name)}
        </Text>
      </View>
    </Touchable>
  );
});

const buildStyles = defineStyles((palette) => ({
  row: buildPostRowStyle(palette),
  content: { flex: 1, gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
