import { t } from '@lingui/core/macro';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BedDouble from 'lucide-react-native/icons/bed-double';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Replace from 'lucide-react-native/icons/replace';
import Trash from 'lucide-react-native/icons/trash';

import { formatStopName } from '@/components/itinerary/stopText';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { useEngine } from '@/hooks/useEngine';
import type { Stop } from '@/models/itinerary/types';
import { groupBy } from '@/utils/collections';
import { formatDate } from '@/utils/dates';

import type { EditorControls } from './editorTypes';

interface StopMenuProps {
  stop: Stop;
  controls: EditorControls;
  onClose: () => void;
}

/** The days to which the visit `stop` can move, under their bases. */
function DayChoices({ stop, controls, onClose }: StopMenuProps) {
  const engine = useEngine();
  const days = engine.listVisitDays(controls.itinerary, stop);
  const currentDay = days.find(({ visits }) => visits.includes(stop));
  if (!currentDay || days.length < 2) return null;
  return [...groupBy(days, ({ stay }) => formatStopName(engine, stay.base))].map(([base, baseDays]) => (
    <ChoiceField
      key={base}
      label={t`Visit from ${base} on`}
      options={baseDays}
      getLabel={({ date }) => formatDate(date)}
      value={currentDay}
      onChange={(day) => {
        onClose();
        if (day !== currentDay) controls.applyEdit({ kind: 'move_visit', stop, dayIndex: day.dayIndex });
      }}
    />
  ));
}

export function StopMenu(props: StopMenuProps) {
  const { stop, onClose } = props;
  const { itinerary, applyEdit, pickStop } = props.controls;
  const engine = useEngine();
  const name = formatStopName(engine, stop);
  const host = engine.findDayTripHost(itinerary.stays, stop);
  const base = host ? formatStopName(engine, host.base) : '';

  const pickerActions: SheetAction[] = [
    {
      label: t`Replace`,
      icon: Replace,
      onPress: () => pickStop(t`Replace ${name}`, (newStop) => applyEdit({ kind: 'replace', stop, newStop })),
    },
    {
      label: t`Add a stop before`,
      icon: CirclePlus,
      onPress: () =>
        pickStop(t`Add a stop before ${name}`, (newStop) => applyEdit({ kind: 'insert_before', stop, newStop })),
    },
  ];
  const edits = [
    { label: t`Move earlier`, icon: ArrowUp, edit: { kind: 'move', stop, step: -1 } },
    { label: t`Move later`, icon: ArrowDown, edit: { kind: 'move', stop, step: 1 } },
    { label: t`Visit from ${base} instead`, icon: Repeat, edit: { kind: 'make_day_trip', stop } },
    { label: t`Stay overnight here`, icon: BedDouble, edit: { kind: 'make_stay', stop } },
    { label: t`Remove`, icon: Trash, isDestructive: true, edit: { kind: 'remove', stop } },
  ] as const;
  const editActions = edits
    .filter(({ edit }) => engine.canEditItinerary(itinerary, edit))
    .map(({ edit, ...action }) => ({ ...action, onPress: () => applyEdit(edit) }));
  return (
    <ActionSheet title={name} actions={[...pickerActions, ...editActions]} onClose={onClose}>
      <DayChoices {...props} />
    </ActionSheet>
  );
}
