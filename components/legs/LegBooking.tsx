import { t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import StickyNote from 'lucide-react-native/icons/sticky-note';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import type { LegDraft } from '@/models/trips/records';

import { formatLegBooking } from './legText';

/** What the traveller has entered for a leg: its time, car, seat and note, and whether it is ridden. */
export function LegBooking({ leg }: { leg: LegDraft }) {
  const booking = formatLegBooking(leg);
  const { note, isRidden } = leg;
  return (
    <>
      {isRidden && <Badge icon={Check} label={t`Ridden`} />}
      {booking !== '' && (
        <Row>
          <Icon glyph={Clock} size={16} />
          <AppText variant="bodyStrong">{booking}</AppText>
        </Row>
      )}
      {note ? (
        <Row>
          <Icon glyph={StickyNote} size={16} />
          <AppText variant="caption">{note}</AppText>
        </Row>
      ) : null}
    </>
  );
}
