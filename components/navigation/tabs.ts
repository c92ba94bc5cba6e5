import { msg } from '@lingui/core/macro';

export const TABS = [
  { routeName: 'index', label: msg`Trips` },
  { routeName: 'checker', label: msg`Card checker` },
  { routeName: 'kit', label: msg`Survival kit` },
  { routeName: 'settings', label: msg`Settings` },
] as const;
