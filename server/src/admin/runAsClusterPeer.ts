import type { ServerServices } from '../context';

/** Delivers the events of `work` to the sockets of the running servers, then closes `services`. */
export async function runAsClusterPeer(
  services: ServerServices,
  work: (services: ServerServices) => Promise<void>,
): Promise<void> {
  try {
    await services.cluster.start();
    await work(services);
  } finally {
    await services.events.flush();
    await services.cluster.stop();
    await services.db.sequelize.close();
  }
}
