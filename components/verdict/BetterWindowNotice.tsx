import CalendarRange from 'lucide-react-native/icons/calendar-range';

import { Notice } from '@/components/ui/Notice';
import { useApplyPassWindow } from '@/hooks/useApplyPassWindow';
import type { Judgement, Trip } from '@/models/trips/types';
import { formatDate } from '@/utils/dates';

import { formatSaving } from './verdictText';

export function BetterWindowNotice({ trip, judgement }: { trip: Trip; judgement: Judgement }) {
  const applyPassWindow = useApplyPassWindow(trip.id);
  const { betterWindow, estimateReasons } = judgement;
  if (!betterWindow) return null;

  const { passDays, passStartDate, verdict } = betterWindow;
  const saving = formatSaving(verdict, estimateReasons.length > 0);
  const effect = verdict.outcome === 'close' ? `is a close call: it ${saving}` : saving;
  return (
    <Notice
      icon={CalendarRange}
      title={passDays === trip.passDays ? 'Another start day does better' : `A ${passDays}-day pass does better`}
      message={`A ${passDays}-day pass from ${formatDate(passStartDate)} ${effect}.`}
      action={{ label: 'Apply to trip', onPress: () => applyPassWindow(betterWindow) }}
    />
  );
}
