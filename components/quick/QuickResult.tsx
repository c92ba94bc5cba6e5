import { formatLegName } from '@/components/legs/legText';
import { CheaperPlanNotice } from '@/components/plan/CheaperPlanNotice';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { AmountRow } from '@/components/verdict/AmountRow';
import { PassWindowStrip } from '@/components/verdict/PassWindowStrip';
import { TripNotices } from '@/components/verdict/TripNotices';
import { VerdictTicket } from '@/components/verdict/VerdictTicket';
import type { Judgement, TripSettings } from '@/models/trips/types';
import { formatDate } from '@/utils/dates';
import { getPassWindow, isInWindow } from '@/utils/tripDates';

export function QuickResult({ settings, judgement }: { settings: TripSettings; judgement: Judgement }) {
  const passWindow = getPassWindow(settings);
  return (
    <>
      <VerdictTicket settings={settings} judgement={judgement} />
      <CheaperPlanNotice settings={settings} judgement={judgement} />
      {/* The best pass length is already chosen, so advice to consider a longer one does not apply. */}
      <TripNotices notices={judgement.notices.filter((notice) => notice.kind !== 'longer_than_pass')} />
      <Section title="Your legs" hint="On the recommended trains, with the best pass length and start day.">
        <PassWindowStrip settings={settings} legs={judgement.legs} />
        <Card>
          {judgement.legs.map(({ leg, from, to, segment, partyYen }, index) => (
            <AmountRow
              key={index}
              label={formatLegName({ from, to })}
              hint={[
                formatDate(leg.date),
                segment?.lineName,
                !isInWindow(passWindow, leg.date) && 'outside the pass window',
              ]
                .filter(Boolean)
                .join(' · ')}
              yen={partyYen}
              isEstimate={Boolean(segment?.estimateReasons.length)}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}
