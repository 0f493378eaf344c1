import type { Context } from '../../server/src/context';
import { createDemoUsers } from './demoUsers';
import { seedArchivedClass } from './seedArchivedClass';
import { seedAvatars } from './seedAvatars';
import { seedAlgorithmsClass, seedDatabasesClass } from './seedClasses';
import { seedDiscussionForums } from './seedForums';
import { seedMessages } from './seedMessages';
import { seedReports } from './seedReports';

/** Fills an empty database through the server's own actions, in one transaction. */
export async function seedDemoCampus(context: Context): Promise<void> {
  if (await context.db.models.User.findOne()) return;
  await context.db.runTransaction(async () => {
    const users = await createDemoUsers(context);
    await seedAvatars(users);
    await seedAlgorithmsClass(users);
    await seedDatabasesClass(users);
    await seedArchivedClass(users);
    await seedDiscussionForums(users);
    await seedMessages(users);
    await seedReports(users);
  });
}
