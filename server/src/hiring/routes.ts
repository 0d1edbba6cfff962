import type { Route } from '../platform/http/routes';

export const hiringRoutes: Route[] = [];
