import type { Route } from '../http/defineRoute';
import { fileRoutes } from './files';
import { forumRoutes } from './forums';
import { healthRoutes } from './health';
import { membershipRoutes } from './memberships';
import { postRoutes } from './posts';

export const allRoutes: Route[] = [
  ...healthRoutes,
  ...fileRoutes,
  ...forumRoutes,
  ...membershipRoutes,
  ...postRoutes,
];
