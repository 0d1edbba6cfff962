import type { Route } from '../platform/http/routes';

export const positionRoutes: Route[] = [];
