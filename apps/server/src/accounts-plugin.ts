import type { FastifyPluginAsync } from 'fastify';
import type { ServerDependencies } from './dependencies';

/** Registers the routes and jobs for authentication, sharing, groups and the account. */
export const accountsPlugin: FastifyPluginAsync<ServerDependencies> = async () => {};
