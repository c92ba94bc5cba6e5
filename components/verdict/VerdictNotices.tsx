import { Notice } from '@/components/ui/Notice';
import type { Fix, VerdictNotice } from '@/models/trips/verdict/types';
import { groupBy } from '@/utils/collections';

import { describeNotice } from './noticeText';

interface VerdictNoticesProps {
  notices: readonly VerdictNotice[];
  /** Absent for an unsaved trip, whose notices have no button. */
  onFix?: (fix: Fix) => void;
}

/** Shows one box for each kind of notice. */
export function VerdictNotices({ notices, onFix }: VerdictNoticesProps) {
  return [...groupBy(notices.map(describeNotice), ({ title }) => title)].map(([title, texts]) => {
    const messages = new Set(texts.map(({ message }) => message));
    const action = texts[0]?.action;
    return (
      <Notice
        key={title}
        tone={action ? 'info' : 'caution'}
        title={title}
        message={[...messages].join('\n')}
        action={action && onFix && { label: action.label, onPress: () => onFix(action.fix) }}
      />
    );
  });
}
