import type { MembershipRights } from '@quadside/rules/forums/types';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoHome } from '../../hooks/useGoHome';
import { useGetForumQuery } from '../../store/api/forumsApi';
import { QueryContent, selectQueryContent } from '../common/QueryContent';
import { StatusBlock } from '../ui/StatusBlock';

interface TeacherGuardProps {
  forumId: string;
  isPermitted: (membership: MembershipRights) => boolean;
  children: ReactNode;
}

/** For a teacher's form that loads no data, which the server could refuse only on submission. */
export function TeacherGuard({ forumId, isPermitted, children }: TeacherGuardProps): ReactElement {
  const { t } = useTranslation(['forums', 'common']);
  const goHome = useGoHome();
  const query = useGetForumQuery(forumId, { selectFromResult: selectQueryContent });

  return (
    <QueryContent query={query}>
      {({ membership }) =>
        isPermitted(membership) ? (
          children
        ) : (
          <StatusBlock
            status="empty"
            icon="lock-outline"
            title={t('common:unavailable')}
            message={t('teachersOnly')}
            action={{ label: t('common:actions.goHome'), onPress: goHome }}
          />
        )
      }
    </QueryContent>
  );
}
