import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { IconButton } from '../ui/IconButton';

interface SearchButtonProps {
  /** Without it, the button searches all of the user's forums. */
  forumId?: string;
}

export function SearchButton({ forumId }: SearchButtonProps): ReactElement {
  const { t } = useTranslation('search');
  const navigation = useAppNavigation();
  return (
    <IconButton
      // Home already has a magnifier, in the field that searches for forums.
      icon={forumId ? 'magnify' : 'text-box-search-outline'}
      tone={forumId ? 'default' : 'accent'}
      label={t(forumId ? 'searchForum' : 'searchOwnForums')}
      onPress={() => navigation.navigate('Search', forumId ? { forumId } : undefined)}
    />
  );
}
