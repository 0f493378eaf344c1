import type { UserRole } from '@quadside/rules/accounts/types';
import { normalizeJoinCode } from '@quadside/rules/forums/joinCodes';
import type { ForumType } from '@quadside/rules/forums/types';
import type { Context } from '../../context';
import { defineStatement } from '../../db/statements';
import { buildContainsWordsSql } from '../wordFilterSql';

interface AccountMatch {
  id: string;
  role: UserRole;
  status: 'active' | 'suspended';
  email: string;
  name: string;
}

interface ForumMatch {
  id: string;
  type: ForumType;
  joinCode: string;
  memberCount: number;
  courseCode: string | null;
  name: string;
  owner: string;
  teachers: string | null;
}

const selectAccountsStatement = defineStatement<AccountMatch>(`
  SELECT id, role, CASE WHEN suspended_at IS NULL THEN 'active' ELSE 'suspended' END AS status,
         email, name
  FROM users
  WHERE deletion_requested_at IS NULL AND (
    id::text = lower($1)
    OR ${buildContainsWordsSql("normalize_search_text(name || ' ' || email)", '$1')})
  ORDER BY email`);

const selectForumsStatement = defineStatement<ForumMatch>(`
  SELECT id, type, join_code AS "joinCode", member_count AS "memberCount",
         course_code AS "courseCode", name,
         (SELECT email FROM users WHERE users.id = forums.owner_id) AS owner,
         (SELECT string_agg(email, ',' ORDER BY email)
          FROM memberships JOIN users ON users.id = memberships.user_id
          WHERE memberships.forum_id = forums.id AND memberships.teaches) AS teachers
  FROM forums
  WHERE id::text = lower($1) OR join_code = $2
     OR ${buildContainsWordsSql('search_text', '$1')}
  ORDER BY search_text, id`);

export function findAccounts({ db }: Context, query: string): Promise<AccountMatch[]> {
  return db.runStatement(selectAccountsStatement, [query]);
}

/** Includes private forums. */
export function findForums({ db }: Context, query: string): Promise<ForumMatch[]> {
  return db.runStatement(selectForumsStatement, [query, normalizeJoinCode(query)]);
}
