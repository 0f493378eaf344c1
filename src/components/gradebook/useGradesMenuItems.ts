import type { Forum } from '@quadside/rules/forums/types';
import { canSeeGradebook } from '@quadside/rules/gradebook/permissions';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { MenuItem } from '../ui/ActionMenu';

/** Returns the item that opens the viewer's grades in a class, and none for another forum. */
export function useGradesMenuItems({ id: forumId, type, membership }: Forum): MenuItem[] {
  const { t } = useTranslation('gradebook');
  const navigation = useAppNavigation();
  if (type !== 'class') return [];
  const hasGradebook = canSeeGradebook(membership);
  return [
    {
      icon: 'table-check',
      label: t(hasGradebook ? 'title' : 'own.title'),
      onPress: () => navigation.navigate(hasGradebook ? 'Gradebook' : 'MyGrades', { forumId }),
    },
  ];
}
