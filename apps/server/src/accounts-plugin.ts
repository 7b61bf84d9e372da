import type { FastifyPluginAsync } from 'fastify';
import { registerAccountRoutes } from './account/account-routes';
import { registerAuthRoutes } from './auth/auth-routes';
import type { ServerDependencies } from './dependencies';
import { registerGroupRoutes } from './groups/group-routes';
import { startJobRunner } from './jobs/job-runner';
import { createMailer } from './mail/mailer';
import { registerSharingRoutes } from './sharing/sharing-routes';

/** Registers the routes and jobs for authentication, sharing, groups and the account. */
export const accountsPlugin: FastifyPluginAsync<ServerDependencies> = async (app, dependencies) => {
  const mailer = createMailer(dependencies.config, app.log);
  const jobRunner = await startJobRunner(dependencies, mailer, app.log);
  app.addHook('onClose', async () => {
    await jobRunner.stop();
    mailer.close();
  });

  await app.register(registerAuthRoutes, { ...dependencies, mailer });
  await app.register(registerAccountRoutes, dependencies);
  await app.register(registerSharingRoutes, dependencies);
  await app.register(registerGroupRoutes, dependencies);
};
