import type { TestServer } from './testServer';
import type { TestUser } from './users';

/** Lists an existing member on the roster with `studentId`. */
export function setStudentId(
  server: TestServer,
  forum: { id: string },
  user: TestUser,
  studentId: string,
) {
  return server.db.sequelize.query(
    `INSERT INTO roster_entries (forum_id, email, student_id, invitation_state, created_at)
     VALUES ($1, $2, $3, 'closed', now())`,
    { bind: [forum.id, user.email, studentId] },
  );
}
