import type { Route } from '@playwright/test';

export const respondUnavailable = (route: Route) =>
  route.fulfill({ status: 503, json: { code: 'service_unavailable', message: '' } });
