import { t } from '@lingui/core/macro';
import { type ReactNode, useState } from 'react';

import { BookingWarnings } from '@/components/checklist/BookingWarnings';
import { formatLegBooking, formatLegName } from '@/components/legs/legText';
import { SegmentChips } from '@/components/segments/SegmentChips';
import { formatJourneySummary } from '@/components/segments/segmentText';
import { TroubleButton } from '@/components/today/TroubleButton';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { formatClosure } from '@/components/wording/closureText';
import { useEngine } from '@/hooks/useEngine';
import { useSettings } from '@/hooks/useSettings';
import type { RideGuide } from '@/models/guidance/types';
import type { EvaluatedLeg, LegChip } from '@/models/trips/evaluation/types';
import { formatDate } from '@/utils/dates';

import { BoardingQuestions } from './BoardingQuestions';
import { NozomiSwitch } from './NozomiSwitch';
import { RideExtras } from './RideExtras';
import { StepRow } from './StepRow';

interface RideGuideScreenProps {
  guide: RideGuide;
  /** Returns the chips of the leg shown, and a line to go under them. */
  describeCover: (leg: EvaluatedLeg) => { chips: readonly LegChip[]; note: string | null };
  /** The row that says, and changes, what the steps take the traveller to hold. */
  passRow: ReactNode;
  notice?: ReactNode;
  /** The rows for a trip's leg that hold the traveller's own details. */
  legRows?: ReactNode;
  onReserveSeat?: () => void;
}

export function RideGuideScreen({
  guide,
  describeCover,
  passRow,
  notice,
  legRows,
  onReserveSeat,
}: RideGuideScreenProps) {
  const engine = useEngine();
  const { settings, updateSettings } = useSettings();
  const [takesNozomi, setTakesNozomi] = useState(false);
  const { nozomiOffer } = guide;
  const { leg, steps, bookings, tips, hasIcChoice } = takesNozomi && nozomiOffer ? nozomiOffer.guide : guide;
  const { chips, note } = describeCover(leg);
  const segment = leg.kind === 'route' ? leg.segment : null;
  const hasRides = leg.kind === 'route' && leg.parts.length > 0;
  const ownBooking = formatLegBooking(leg.leg);
  return (
    <Screen title={t`How to ride this`} footer={hasRides && <TroubleButton leg={leg} />}>
      <Column gap="sm">
        <Column>
          <Heading variant="title">{formatLegName(engine, leg.leg)}</Heading>
          <AppText isMuted>
            {[formatDate(leg.leg.date), segment && formatJourneySummary(segment)].filter(Boolean).join(' · ')}
          </AppText>
          {ownBooking ? <AppText variant="bodyStrong">{ownBooking}</AppText> : null}
        </Column>
        <SegmentChips chips={chips} />
        {note ? (
          <AppText variant="caption" isMuted>
            {note}
          </AppText>
        ) : null}
      </Column>
      {segment?.closure && <Notice tone="caution" message={formatClosure(segment.closure)} />}
      {notice}
      <ListCard>
        {passRow}
        {hasIcChoice && (
          <SwitchRow
            label={t`I pay by IC card`}
            value={settings.paysByIcCard}
            onChange={(paysByIcCard) => updateSettings({ paysByIcCard })}
          />
        )}
        {nozomiOffer && <NozomiSwitch offer={nozomiOffer} value={takesNozomi} onChange={setTakesNozomi} />}
      </ListCard>
      {bookings.map((booking) => (
        <BookingWarnings key={booking.firstRideIndex} booking={booking} onReserveSeat={onReserveSeat} />
      ))}
      <ListCard>
        {steps.map((step, index) => (
          <StepRow key={index} step={step} bookings={bookings} onReserveSeat={onReserveSeat} />
        ))}
      </ListCard>
      {legRows && <ListCard>{legRows}</ListCard>}
      {hasRides && (
        <>
          <RideExtras leg={leg} tips={tips} hasGates={steps.some(({ kind }) => kind === 'gate')} />
          <BoardingQuestions segment={leg.segment} />
        </>
      )}
    </Screen>
  );
}
