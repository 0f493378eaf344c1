import type { Route } from '../http/defineRoute';
import { fileRoutes } from './files';
import { forumRoutes } from './forums';
import { healthRoutes } from './health';
import { membershipRoutes } from './memberships';

export const allRoutes: Route[] = [
  ...healthRoutes,
  ...fileRoutes,
  ...forumRoutes,
  ...membershipRoutes,
];
