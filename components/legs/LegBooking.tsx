import { t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import StickyNote from 'lucide-react-native/icons/sticky-note';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import type { LegDraft } from '@/models/trips/records';

const MAX_NOTE_LINE_COUNT = 3;

/** What the traveller has entered for a leg: its time, car, seat and note, and whether it is ridden. */
export function LegBooking({ leg: { departureTime, carNumber, seatNumber, note, isRidden } }: { leg: LegDraft }) {
  const booking = [departureTime, carNumber && t`Car ${carNumber}`, seatNumber && t`Seat ${seatNumber}`].filter(
    Boolean,
  );
  return (
    <>
      {isRidden && <Badge icon={Check} label={t`Ridden`} />}
      {booking.length > 0 && (
        <Row>
          <Icon glyph={Clock} size={16} />
          <AppText variant="bodyStrong">{booking.join(' · ')}</AppText>
        </Row>
      )}
      {note ? (
        <Row>
          <Icon glyph={StickyNote} size={16} />
          <AppText variant="caption" numberOfLines={MAX_NOTE_LINE_COUNT}>
            {note}
          </AppText>
        </Row>
      ) : null}
    </>
  );
}
