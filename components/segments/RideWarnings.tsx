import { t } from '@lingui/core/macro';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { useTheme } from '@/hooks/useTheme';
import type { RideStep, SegmentStep } from '@/models/segments/types';
import { getLocalName } from '@/utils/i18n';

function formatWarning(step: RideStep): string | null {
  const service = getLocalName(step);
  const runsPerDay = step.notices.find((notice) => notice.kind === 'few_runs')?.runsPerDay;
  const needsBooking = step.ride.service.reservation === 'required';
  if (runsPerDay === undefined) return needsBooking ? t`${service}: booking required` : null;
  return needsBooking
    ? t`${service}: only ${runsPerDay} a day, booking required`
    : t`${service}: only ${runsPerDay} a day`;
}

/** What can rule a way out before it is chosen: a service that runs only a few times a day, or must be booked. */
export function RideWarnings({ steps }: { steps: readonly SegmentStep[] }) {
  const { ink } = useTheme().tones.caution;
  const warnings = new Set(steps.flatMap((step) => (step.kind === 'ride' && formatWarning(step)) || []));
  return [...warnings].map((warning) => (
    <Row key={warning} gap="xs">
      <Icon glyph={CalendarClock} size={16} color={ink} />
      <Column isFlexible>
        <AppText variant="caption" color={ink}>
          {warning}
        </AppText>
      </Column>
    </Row>
  ));
}
