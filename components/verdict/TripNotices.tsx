import { Notice } from '@/components/ui/Notice';
import type { TripNotice } from '@/models/trips/types';
import { groupBy } from '@/utils/collections';

import { describeNotice } from './verdictText';

/** Shows one box for each kind of notice. */
export function TripNotices({ notices }: { notices: readonly TripNotice[] }) {
  const textsByTitle = groupBy(notices.map(describeNotice), ({ title }) => title);
  return [...textsByTitle].map(([title, texts]) => {
    const messages = new Set(texts.map(({ message }) => message));
    return <Notice key={title} tone="caution" title={title} message={[...messages].join('\n')} />;
  });
}
