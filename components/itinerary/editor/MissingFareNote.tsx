import { t } from '@lingui/core/macro';

import { AppText } from '@/components/ui/AppText';
import { formatNoRouteReason } from '@/components/wording/noRouteText';
import { useTheme } from '@/hooks/useTheme';
import type { Connection } from '@/models/itinerary/types';
import type { EvaluatedLeg } from '@/models/trips/evaluation/types';
import { joinSentences } from '@/utils/sentences';

interface MissingFareNoteProps {
  connections: readonly Connection[];
  /** The legs of `connections`. */
  legs: readonly EvaluatedLeg[];
}

/** Says that the answer leaves out a fare, and why. Renders nothing if every leg has one. */
export function MissingFareNote({ connections, legs }: MissingFareNoteProps) {
  const { ink } = useTheme().tones.caution;
  if (!legs.some((leg) => leg.hasNoFare)) return null;
  const reason = connections.find(({ noRouteReason }) => noRouteReason)?.noRouteReason;
  return (
    <AppText variant="caption" color={ink}>
      {joinSentences(reason && formatNoRouteReason(reason), t`Fare not counted. Enter it after saving.`)}
    </AppText>
  );
}
