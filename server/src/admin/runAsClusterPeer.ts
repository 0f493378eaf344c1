import type { ServerServices } from '../context';
import { hasPendingMigrations } from '../db/migrate';
import { checkDatabase } from '../startupChecks';

/** Delivers the events of `work` to the sockets of the running servers, then closes `services`. */
export async function runAsClusterPeer(
  services: ServerServices,
  work: (services: ServerServices) => Promise<void>,
): Promise<void> {
  try {
    await checkDatabase(services);
    if (await hasPendingMigrations(services.db)) {
      throw new Error('The database has pending migrations. Start the server once to apply them');
    }
    await services.cluster.start();
    await work(services);
  } finally {
    await services.events.flush();
    await services.cluster.stop();
    await services.db.sequelize.close();
  }
}
