import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeskFilter } from '../grading/deskFilters';
import type { ButtonAction } from '../ui/Button';
import { StatusBlock } from '../ui/StatusBlock';

interface EmptyAnswerListProps {
  filter: DeskFilter;
  isSearching: boolean;
  backAction: ButtonAction;
  onClearFilter: () => void;
  onClearSearch: () => void;
}

export function EmptyAnswerList({
  filter,
  isSearching,
  backAction,
  onClearFilter,
  onClearSearch,
}: EmptyAnswerListProps): ReactElement {
  const { t } = useTranslation(['grading', 'assignments', 'gradebook', 'ui']);

  function getContent(): { title: string; message: string; action: ButtonAction } {
    if (isSearching && filter !== 'all') {
      return {
        title: t('gradebook:empty.noMatchTitle'),
        message: t('empty.searchedFilter', { filter: t(`filters.${filter}`) }),
        action: { label: t('empty.searchAll'), onPress: onClearFilter },
      };
    }
    if (isSearching) {
      return {
        title: t('gradebook:empty.noMatchTitle'),
        message: t('gradebook:empty.noMatchMessage'),
        action: { label: t('ui:clearSearch'), onPress: onClearSearch },
      };
    }
    if (filter !== 'all') {
      return {
        title: t(`empty.${filter}.title`),
        message: t(`empty.${filter}.message`),
        action: { label: t('empty.showAll'), onPress: onClearFilter },
      };
    }
    return {
      title: t('assignments:answers.emptyTitle'),
      message: t('assignments:answers.emptyMessage'),
      action: backAction,
    };
  }

  return (
    <StatusBlock
      status="empty"
      icon={isSearching ? 'magnify' : 'clipboard-text-outline'}
      {...getContent()}
    />
  );
}
