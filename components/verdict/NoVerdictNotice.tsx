import { plural, t } from '@lingui/core/macro';

import { Notice } from '@/components/ui/Notice';
import type { UnjudgedTrip } from '@/models/trips/verdict/types';

export function NoVerdictNotice({ assessment: { kind, unpricedLegCount } }: { assessment: UnjudgedTrip }) {
  switch (kind) {
    case 'no_legs':
      return (
        <Notice
          tone="neutral"
          title={t`Add legs to see a verdict`}
          message={t`A leg is one journey, such as Tokyo to Kyoto.`}
        />
      );
    case 'no_fares':
      return (
        <Notice
          tone="neutral"
          title={t`Enter a fare to see a verdict`}
          message={t`Tap a leg to enter what it costs.`}
        />
      );
    case 'unpriced_legs':
      return (
        <Notice
          tone="caution"
          title={t`No verdict until every leg has a fare`}
          message={plural(unpricedLegCount, {
            one: 'We have no fare for the saved route of # leg on its date. Change the date, or edit the flagged leg to pick a way to go.',
            other:
              'We have no fare for the saved routes of # legs on their dates. Change the dates, or edit each flagged leg to pick a way to go.',
          })}
        />
      );
  }
}
