import CalendarOff from 'lucide-react-native/icons/calendar-off';

import { formatLegName, formatTripDay } from '@/components/legs/legText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Row } from '@/components/ui/Layout';
import { useEngine } from '@/hooks/useEngine';
import type { PricedLeg, TripSettings } from '@/models/trips/types';
import { type IsoDate } from '@/utils/dates';
import { formatFare } from '@/utils/money';
import { getPassWindow, isInWindow } from '@/utils/tripDates';

import { AmountRow } from './AmountRow';

interface DayBreakdownProps {
  settings: TripSettings;
  date: IsoDate;
  legs: readonly PricedLeg[];
}

function describeCoverage({ partyYen, segment }: PricedLeg, uncoveredYen: number): string {
  if (partyYen === 0) return 'Nothing to pay';
  if (uncoveredYen === 0) return 'Free with the pass';
  if (uncoveredYen === partyYen) return 'Paid in full, even with the pass';
  return `${formatFare(uncoveredYen, Boolean(segment?.passEstimateReasons.length))} to pay with the pass`;
}

/** One day's legs, with what the party pays for each with and without the pass. */
export function DayBreakdown({ settings, date, legs }: DayBreakdownProps) {
  const { getUncoveredYen } = useEngine();
  const passWindow = getPassWindow(settings);
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Heading level={3} variant="label" isMuted>
          {formatTripDay(settings, date)}
        </Heading>
        {!isInWindow(passWindow, date) && <Badge label="Outside the pass window" tone="caution" icon={CalendarOff} />}
      </Row>
      {legs.map((leg, index) => (
        <AmountRow
          key={index}
          label={formatLegName(leg)}
          hint={describeCoverage(leg, getUncoveredYen(leg, passWindow))}
          yen={leg.partyYen}
          isEstimate={Boolean(leg.segment?.estimateReasons.length)}
        />
      ))}
    </Card>
  );
}
