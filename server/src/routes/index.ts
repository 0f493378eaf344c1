import type { Route } from '../http/defineRoute';
import { fileRoutes } from './files';
import { healthRoutes } from './health';

export const allRoutes: Route[] = [...healthRoutes, ...fileRoutes];
