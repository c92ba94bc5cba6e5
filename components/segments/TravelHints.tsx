import { t } from '@lingui/core/macro';
import Bus from 'lucide-react-native/icons/bus';
import Plane from 'lucide-react-native/icons/plane';

import { Notice } from '@/components/ui/Notice';
import type { OwnFareMode } from '@/constants/tripOptions';
import { type Engine, useEngine } from '@/hooks/useEngine';
import type { TravelHintQuery } from '@/models/segments/travelHints';
import type { SegmentSearch, TravelHint } from '@/models/segments/types';
import { getLocalName } from '@/utils/i18n';
import { formatYen } from '@/utils/money';

/** The first values of a leg whose fare the traveller enters. */
export interface OwnFareSuggestion {
  mode: OwnFareMode;
  /** Null if no price range is held. */
  adultYen: number | null;
}

interface TravelHintsProps extends TravelHintQuery {
  search: SegmentSearch;
  /** When given, each hint offers to enter its fare. */
  onEnterFare?: (suggestion: OwnFareSuggestion) => void;
}

function getModeTexts(mode: TravelHint['mode']): { name: string; actionLabel: string } {
  switch (mode) {
    case 'flight':
      return { name: t`Flight`, actionLabel: t`Enter a flight instead` };
    case 'night_bus':
      return { name: t`Night bus`, actionLabel: t`Enter a night bus instead` };
    case 'highway_bus':
      return { name: t`Highway bus`, actionLabel: t`Enter a bus instead` };
  }
}

function formatTitle({ mode, range }: TravelHint): string {
  if (!range) return t`Most people fly this far`;
  const { name } = getModeTexts(mode);
  const minFare = formatYen(range.minYen);
  const maxFare = formatYen(range.maxYen);
  return t`${name}: ${minFare} to ${maxFare}`;
}

function describeRange({ range }: TravelHint, { getStation, findCity }: Engine): string {
  if (!range) return t`We hold no air fares for this journey. Check with the airlines.`;
  const getCityName = (stationId: string) => getLocalName(findCity(getStation(stationId)) ?? getStation(stationId));
  const from = getCityName(range.stationIds[0]);
  const to = getCityName(range.stationIds[1]);
  const { minHours, maxHours } = range;
  return minHours === maxHours
    ? t`${from} to ${to} takes about ${maxHours} hours door to door. The price varies by day.`
    : t`${from} to ${to} takes ${minHours} to ${maxHours} hours door to door. The price varies by day.`;
}

/** The flight or bus to consider beside a very long way, or across the sea. Renders nothing for other journeys. */
export function TravelHints({ search, onEnterFare, ...query }: TravelHintsProps) {
  const engine = useEngine();
  return engine.listTravelHints(query, search).map((hint) => {
    const { actionLabel } = getModeTexts(hint.mode);
    return (
      <Notice
        key={hint.mode}
        icon={hint.mode === 'flight' ? Plane : Bus}
        title={formatTitle(hint)}
        message={describeRange(hint, engine)}
        action={
          onEnterFare && {
            label: actionLabel,
            onPress: () => onEnterFare({ mode: hint.mode === 'flight' ? 'flight' : 'bus', adultYen: hint.typicalYen }),
          }
        }
      />
    );
  });
}
