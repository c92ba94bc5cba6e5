import { plural, t } from '@lingui/core/macro';

import { formatSeasonDays } from '@/components/wording/closureText';
import type { RideNotice } from '@/models/segments/types';
import { getLocalName, translateContent } from '@/utils/i18n';

export function describeRideNotice(notice: RideNotice): string {
  switch (notice.kind) {
    case 'content':
      return translateContent(notice.text);
    case 'occasional_stop': {
      const station = getLocalName(notice.stop);
      return t`Only some trains stop at ${station}.`;
    }
    case 'long_local_ride':
      return t`Few local trains run this far, so expect to change and wait along the line.`;
    case 'few_runs': {
      const { runsPerDay } = notice;
      return plural(runsPerDay, {
        one: 'Only # a day runs each way, so check the time before you go.',
        other: 'Only about # a day run each way, so check the times before you go.',
      });
    }
    case 'reservation':
      return notice.reservation === 'required'
        ? t`You need to book a seat before you travel, even with a pass.`
        : t`Book ahead if you can, as it fills up.`;
    case 'season': {
      const { firstDay, lastDay } = formatSeasonDays(notice.season);
      return t`Runs only from about ${firstDay} to ${lastDay}.`;
    }
    case 'one_way':
      return t`It runs one way round a loop, so the ride back takes a different path.`;
  }
}
