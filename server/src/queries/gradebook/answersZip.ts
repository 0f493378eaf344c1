import { Readable } from 'node:stream';
import type { Attachment } from '@quadside/rules/files/types';
import { authorizeClassmateRead } from '../../access/answers';
import { loadAssignmentAsGrader } from '../../access/assignments';
import type { Context, UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { RequestError } from '../../errors';
import { getTranslator } from '../../localization/translator';
import { presentAssignmentTitle } from '../../presenters/gradebook';
import type { GeneratedFile } from '../../services/generatedFile';
import { buildPortableName, createNameAllocator } from '../../services/portableNames';
import { createZipStream, type ZipEntry } from '../../services/zipStream';
import { JOIN_LATEST_VERSION } from '../assignments/answerJoins';
import { buildAttachmentsSql } from '../files/attachmentsSql';
import { openAttachment } from '../files/openAttachment';
import { joinRosterEntry } from '../roster/joinRosterEntry';

interface AnswerFilesRow {
  studentName: string;
  /** The student ID, or else the address. Null for a former member. */
  identifier: string | null;
  versionId: string;
  submittedAt: Date;
  textSizeBytes: number;
  attachments: Attachment[];
}

const selectAnswerFilesStatement = defineStatement<AnswerFilesRow>(`
  SELECT users.name AS "studentName",
         CASE WHEN memberships.status = 'active'
           THEN coalesce(roster_entries.student_id, users.email) END AS identifier,
         answer_versions.id AS "versionId", answer_versions.submitted_at AS "submittedAt",
         octet_length(answer_versions.text) AS "textSizeBytes",
         ${buildAttachmentsSql('answer_versions.id')} AS attachments
  FROM answers ${JOIN_LATEST_VERSION}
  JOIN posts ON posts.id = answers.post_id
  JOIN users ON users.id = answers.student_id AND users.deletion_requested_at IS NULL
  LEFT JOIN memberships ON memberships.forum_id = posts.forum_id AND memberships.user_id = users.id
  ${joinRosterEntry('posts.forum_id', 'users.email')}
  WHERE answers.post_id = $1
  ORDER BY users.name, users.id`);

const selectTextStatement = defineStatement<{ text: string }>(
  'SELECT text FROM answer_versions WHERE id = $1',
);

/** Texts are loaded one at a time, because those of a large class can exceed 100 MB together. */
async function openAnswerText({ db }: Context, versionId: string): Promise<Readable | null> {
  const [row] = await db.runStatement(selectTextStatement, [versionId]);
  return row ? Readable.from(Buffer.from(row.text)) : null;
}

function listAnswerEntries(
  context: Context,
  answer: AnswerFilesRow,
  directoryName: string,
): ZipEntry[] {
  const files = answer.attachments.map(({ id, fileName, sizeBytes }) => ({
    fileName,
    sizeBytes,
    openContent: (): Promise<Readable | null> => openAttachment(context, id),
  }));
  if (answer.textSizeBytes > 0) {
    files.push({
      fileName: getTranslator(context.language)('gradebook.answerTextFileName'),
      sizeBytes: answer.textSizeBytes,
      openContent: () => openAnswerText(context, answer.versionId),
    });
  }
  const allocateFileName = createNameAllocator();
  return files.map(({ fileName, ...content }) => ({
    ...content,
    path: `${directoryName}/${allocateFileName(fileName)}`,
    modifiedAt: answer.submittedAt,
  }));
}

/** The latest version of every answer, in one directory for each student. */
export async function prepareAnswersZip(
  context: UserContext,
  postId: string,
): Promise<GeneratedFile> {
  const { db, language } = context;
  const access = await loadAssignmentAsGrader(context, postId);
  const assignment = await db.models.Assignment.findByPk(postId);
  if (!assignment) throw new RequestError(404, 'notFound');
  const title = presentAssignmentTitle(context, assignment.title);

  // An assignment's author who does not teach the class may not see addresses or student IDs.
  function getDirectoryName({ studentName, identifier }: AnswerFilesRow): string {
    return identifier && access.participation.teaches
      ? `${studentName} (${identifier})`
      : studentName;
  }

  return {
    fileName: buildPortableName(
      `${getTranslator(language)('gradebook.answersFileName', { title })}.zip`,
    ),
    mimeType: 'application/zip',
    async generateContent() {
      const answers = await db.runStatement(selectAnswerFilesStatement, [postId]);
      if (answers.length > 0) await authorizeClassmateRead(context, access);
      const allocateDirectoryName = createNameAllocator();
      return createZipStream(
        answers.flatMap((answer) =>
          listAnswerEntries(context, answer, allocateDirectoryName(getDirectoryName(answer))),
        ),
      );
    },
  };
}
