import { Notice } from '@/components/ui/Notice';
import type { Judgement, TripResult } from '@/models/trips/types';
import { formatCount } from '@/utils/text';

export function NoVerdictNotice({ result }: { result: Exclude<TripResult, Judgement> }) {
  if (result.kind === 'no_legs') {
    return (
      <Notice
        tone="neutral"
        title="Add legs to see a verdict"
        message="A leg is one journey, such as Tokyo to Kyoto."
      />
    );
  }
  return (
    <Notice
      tone="caution"
      title="No verdict until every leg has a fare"
      message={`We no longer have the saved route of ${formatCount(result.legCount, 'leg')}. Edit each flagged leg to pick a way to go.`}
    />
  );
}
