import { auth } from './auth';
import { claim } from './claim';
import { common } from './common';
import { conversation } from './conversation';
import { dashboard } from './dashboard';
import { errors } from './errors';
import { flights } from './flights';
import { items } from './items';
import { onboarding } from './onboarding';
import { scans } from './scans';
import { settings } from './settings';
import { sync } from './sync';
import { tags } from './tags';
import { tracker } from './tracker';

export const fr = {
  auth,
  claim,
  common,
  conversation,
  dashboard,
  errors,
  flights,
  items,
  onboarding,
  scans,
  settings,
  sync,
  tags,
  tracker,
};
