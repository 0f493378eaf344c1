import { createUnsubscribeUrl } from '../../access/unsubscribeLinks';
import type { Context } from '../../context';
import { defineStatement } from '../../db/statements';
import type { MailRecipient } from '../../presenters/notificationMail';
import { presentToggles, type TogglesRow } from '../../presenters/notifications';

type RecipientRow = TogglesRow & Pick<MailRecipient, 'email' | 'language'> & { id: string };

const selectRecipientsStatement = defineStatement<RecipientRow>(`
  SELECT id, email, language, notification_toggles AS toggles FROM users
  WHERE id = ANY ($1) AND deletion_requested_at IS NULL AND suspended_at IS NULL
    AND NOT notification_toggles @> '{"email": false}'`);

/** Returns those of `userIds` who accept notification mail, by id. */
export async function findMailRecipients(
  context: Context,
  userIds: string[],
): Promise<Map<string, MailRecipient>> {
  const rows = await context.db.runStatement(selectRecipientsStatement, [userIds]);
  return new Map(
    rows.map((row) => [
      row.id,
      {
        ...row,
        toggles: presentToggles(row),
        unsubscribeUrl: createUnsubscribeUrl(context, row.id),
      },
    ]),
  );
}
