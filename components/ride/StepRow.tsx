import { t } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import Coins from 'lucide-react-native/icons/coins';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Footprints from 'lucide-react-native/icons/footprints';
import QrCode from 'lucide-react-native/icons/qr-code';
import Route from 'lucide-react-native/icons/route';
import Ticket from 'lucide-react-native/icons/ticket';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import TicketPlus from 'lucide-react-native/icons/ticket-plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { BookingProps } from '@/components/checklist/BookingWarnings';
import { RideBooking } from '@/components/checklist/RideBooking';
import { SignName } from '@/components/stations/SignName';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/theme';
import type { Booking } from '@/models/guidance/booking/types';
import type { BuyStep, CheckNote, DoorStep, GateStep, Step, WalkInstruction } from '@/models/guidance/types';
import { type BilingualName, getLocalName, i18n } from '@/utils/i18n';
import { SOURCE_LOCALE } from '@/utils/languages';
import { formatMinutes } from '@/utils/text';

import { describeBuyStep, describeBuyStopoverTicketStep, describeObtainStep } from './buyText';
import { CheckNotes } from './CheckNotes';
import { formatDoorText, formatDoorTitle, formatGateText, formatGateTitle, formatStopoverWarning } from './checkText';
import { OrderLines } from './OrderLines';
import { buildOrderRequest } from './orderRequest';
import { RideRow, STEP_ICON_SIZE } from './RideRow';
import { StaffRequestButton } from './StaffRequestButton';
import { StopoverRequestButton } from './StopoverRequestButton';

const ACTION_ICONS: Record<(GateStep | DoorStep)['action'], LucideIcon> = {
  tap: CreditCard,
  tap_in: CreditCard,
  insert: Ticket,
  take_slip: Ticket,
  scan: QrCode,
  show: TicketCheck,
  pay: Coins,
};

interface StepRowProps<Kind extends Step = Step> extends Pick<BookingProps, 'onReserveSeat'> {
  step: Kind;
  /** Those of the whole leg. Each is offered in the step that buys its first ticket. */
  bookings: readonly Booking[];
}

interface TextRowProps {
  icon: LucideIcon;
  title: string;
  /** A name in `title` that the traveller must find on a sign. An English title already has it as the sign does. */
  signName?: BilingualName;
  text: string;
  notes?: readonly CheckNote[];
  children?: ReactNode;
}

function TextRow({ icon, title, signName, text, notes = [], children }: TextRowProps) {
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <Icon glyph={icon} size={STEP_ICON_SIZE} />
      <Column gap="sm" isFlexible>
        <Column gap="xxs" accessible>
          <AppText variant="bodyStrong">{title}</AppText>
          {signName && i18n.locale !== SOURCE_LOCALE && <SignName name={signName} />}
          {text ? <AppText>{text}</AppText> : null}
          <CheckNotes notes={notes} />
        </Column>
        {children}
      </Column>
    </Row>
  );
}

function BuyRow({ step, bookings, onReserveSeat }: StepRowProps<BuyStep>) {
  const { order } = step;
  const stepBookings = bookings.filter((booking) =>
    order.tickets.some((ticket) => ticket === booking.order.tickets[0]),
  );
  const { title, text } = describeBuyStep(step);
  return (
    <TextRow icon={TicketPlus} title={title} text={text}>
      <OrderLines order={order} />
      {step.seller !== 'online' && !step.isBooked && (
        <StaffRequestButton
          label={t`Show to staff`}
          aria-label={t`${title}: Show to staff`}
          request={buildOrderRequest(order)}
        />
      )}
      {stepBookings.map((booking) => (
        <RideBooking key={booking.firstRideIndex} booking={booking} onReserveSeat={onReserveSeat} />
      ))}
    </TextRow>
  );
}

function GateRow({ step }: { step: GateStep }) {
  const warning = formatStopoverWarning(step);
  return (
    <TextRow
      icon={ACTION_ICONS[step.action]}
      title={formatGateTitle(step)}
      signName={step.gate === 'entry' ? step.signs : undefined}
      text={formatGateText(step)}
      notes={step.notes}
    >
      {warning && <Notice tone="caution" {...warning} />}
    </TextRow>
  );
}

function describeWalk({ operators, isOptional, ...step }: WalkInstruction) {
  const from = getLocalName(step.from);
  const to = getLocalName(step.to);
  const duration = formatMinutes(step.minutes);
  if (!operators) return { title: t`Walk to ${to}`, text: t`About ${duration} from ${from}.` };
  const fromOperator = getLocalName(operators.from);
  const toOperator = getLocalName(operators.to);
  return isOptional
    ? {
        title: t`You are at ${to}`,
        text: t`The ${toOperator} station of the same name is about ${duration} away on foot.`,
      }
    : {
        title: t`Walk to the ${toOperator} station`,
        text: t`It is also called ${to}, and is about ${duration} from the ${fromOperator} one.`,
      };
}

export function StepRow({ step, ...bookingProps }: StepRowProps) {
  switch (step.kind) {
    case 'obtain':
      return <TextRow icon={TicketPlus} {...describeObtainStep(step)} />;
    case 'buy_stopover_ticket':
      return (
        <TextRow icon={TicketPlus} {...describeBuyStopoverTicketStep(step)}>
          <StopoverRequestButton ticket={step.purchase} />
        </TextRow>
      );
    case 'buy':
      return <BuyRow step={step} {...bookingProps} />;
    case 'gate':
      return <GateRow step={step} />;
    case 'door':
      return (
        <TextRow
          icon={ACTION_ICONS[step.action]}
          title={formatDoorTitle(step)}
          text={formatDoorText(step)}
          notes={step.notes}
        />
      );
    case 'ride':
      return <RideRow instruction={step} />;
    case 'own_way': {
      const text =
        step.reason === 'own_fare'
          ? t`You entered this leg yourself, so Tabifare has no steps for it.`
          : t`Tabifare no longer has this leg’s route or its fare. Edit the leg and choose a way to go.`;
      return <TextRow icon={Route} title={t`Make your own way`} text={text} />;
    }
    case 'walk':
      return <TextRow icon={Footprints} signName={step.to} {...describeWalk(step)} />;
  }
}

const styles = StyleSheet.create({
  row: { padding: space.lg },
});
