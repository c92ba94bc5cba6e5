import Armchair from 'lucide-react-native/icons/armchair';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Ticket from 'lucide-react-native/icons/ticket';
import { Suspense, useState } from 'react';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useSurvivalKit } from '@/hooks/useSurvivalKit';
import type { StaffMessage } from '@/models/content/survival/types';
import type { Segment } from '@/models/segments/types';
import type { Party } from '@/models/trips/types';
import { describeParty } from '@/utils/bilingualText';
import { formatDate } from '@/utils/dates';

import { BilingualRow } from './BilingualRow';
import { StaffCard } from './StaffCard';

interface RidePhrasesProps extends Party {
  segment: Segment;
}

const SEAT_REQUEST_ROWS = {
  tickets: { title: 'Buy the tickets', icon: Ticket },
  pass: { title: 'Reserve seats with a pass', icon: Armchair },
};

function RidePhraseSections({ segment, ...party }: RidePhrasesProps) {
  const { listBoardingQuestions, listSeatRequests } = useSurvivalKit();
  const [shownMessage, setShownMessage] = useState<StaffMessage | null>(null);

  const rides = segment.steps.filter((step) => step.kind === 'ride');
  if (rides.length === 0) return null;

  const { fareParts, options } = segment;
  const seatRequests = listSeatRequests({ rides, fareParts, date: options.date, ...party });
  const seatRequestHint = `Written in Japanese for ${describeParty(party).en} on ${formatDate(options.date)}.`;
  return (
    <>
      {seatRequests.length > 0 && (
        <Section title="Show at the ticket office" hint={seatRequestHint}>
          <ListCard>
            {seatRequests.map((request) => (
              <ListRow
                key={request.ja}
                {...SEAT_REQUEST_ROWS[request.kind]}
                subtitle={request.summary}
                onPress={() => setShownMessage(request)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      <Section title="Ask on the way" hint="Tap a question to show it to staff.">
        <ListCard>
          {listBoardingQuestions(rides).map((question) => (
            <BilingualRow
              key={question.ja}
              text={question}
              trailingIcon={Maximize2}
              onPress={() => setShownMessage(question)}
            />
          ))}
        </ListCard>
      </Section>
      {shownMessage && <StaffCard {...shownMessage} onClose={() => setShownMessage(null)} />}
    </>
  );
}

/** Phrases filled in from the traveller's own leg. The rest of the screen does not wait for them to load. */
export function RidePhrases(props: RidePhrasesProps) {
  return (
    <Suspense>
      <RidePhraseSections {...props} />
    </Suspense>
  );
}
