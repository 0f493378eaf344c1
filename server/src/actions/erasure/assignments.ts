import type { Context } from '../../context';
import { defineStatement } from '../../db/statements';
import type { DeletedUser } from './erasureStep';

const deleteRemindersStatement = defineStatement('DELETE FROM answer_reminders WHERE user_id = $1');

/** Deleting an answer cascades to its versions, and from them to their grades and files. */
export async function eraseAnswers({ db }: Context, user: DeletedUser): Promise<void> {
  await db.models.Answer.destroy({ where: { studentId: user.id } });
  await db.models.AnswerSeal.destroy({ where: { studentId: user.id } });
  await db.models.AnswerReader.destroy({ where: { userId: user.id } });
  await db.runStatement(deleteRemindersStatement, [user.id]);
  await db.models.Extension.destroy({ where: { userId: user.id } });
  await db.models.ExtensionRequest.destroy({ where: { userId: user.id } });
}
