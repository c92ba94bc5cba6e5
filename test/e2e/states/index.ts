import { CHECKER_STATES } from './checker';
import { CHECKLIST_STATES } from './checklist';
import { FORMS_STATES } from './forms';
import { KIT_STATES } from './kit';
import { NEARBY_STATES } from './nearby';
import { PLAN_STATES } from './plan';
import { SETTINGS_STATES } from './settings';
import { STATIONS_STATES } from './stations';
import { TRIPS_STATES } from './trips';

export const SCREEN_STATES = [
  ...TRIPS_STATES,
  ...FORMS_STATES,
  ...PLAN_STATES,
  ...CHECKER_STATES,
  ...CHECKLIST_STATES,
  ...STATIONS_STATES,
  ...NEARBY_STATES,
  ...KIT_STATES,
  ...SETTINGS_STATES,
];
