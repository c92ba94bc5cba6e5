import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Heading } from '@/components/ui/Heading';
import { TicketFrame } from '@/components/verdict/TicketFrame';
import { VerdictBars } from '@/components/verdict/VerdictBars';
import type { AdviceState } from '@/hooks/useTripAdvice';
import type { TripSettings } from '@/models/trips/records';
import type { Verdict } from '@/models/trips/verdict/types';

import { AdviceVerdictLine } from './AdviceVerdictLine';
import { PlanTicket } from './PlanTicket';

interface PlanBannerProps {
  state: AdviceState;
  verdict: Verdict;
  settings: TripSettings;
}

/** What to buy, with the national pass's verdict beneath it. The verdict is shown while the plan is still sought. */
export function PlanBanner({ state: { advice, isSearching, hasFailed }, verdict, settings }: PlanBannerProps) {
  // An edit starts a new search. Holding the last height keeps the content below from moving twice.
  const [settledHeight, setSettledHeight] = useState(0);
  const verdictLine = <AdviceVerdictLine outcome={verdict.outcome} advice={advice} />;
  const verdictStub = (
    <>
      <VerdictBars verdict={verdict} settings={settings} />
      {verdictLine}
    </>
  );
  return (
    <View
      style={isSearching && { minHeight: settledHeight }}
      onLayout={({ nativeEvent }) => !isSearching && setSettledHeight(nativeEvent.layout.height)}
    >
      {advice ? (
        <PlanTicket advice={advice} settings={settings}>
          {verdictLine}
        </PlanTicket>
      ) : (
        <TicketFrame tone="neutral" stub={verdictStub}>
          <Heading>{hasFailed ? t`No plan could be worked out` : t`Finding your best buy…`}</Heading>
          <AppText variant="caption">
            {hasFailed ? t`Your trip is safe, and its verdict still holds.` : t`Comparing every pass and ticket.`}
          </AppText>
        </TicketFrame>
      )}
    </View>
  );
}
