import type { IsoDate } from '@/utils/dates';

import type { FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  value: IsoDate;
  /** A browser reports an incomplete or impossible date as '', and does not enforce the range: validate the value. */
  onChange: (value: string) => void;
}
