import type { Route } from '../http/defineRoute';
import { healthRoutes } from './health';

export const allRoutes: Route[] = [...healthRoutes];
