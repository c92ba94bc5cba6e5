import { t } from '@lingui/core/macro';

import { formatStopName } from '@/components/itinerary/stopText';
import { formatOwnFareMode } from '@/components/legs/legText';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { Sheet } from '@/components/ui/Sheet';
import { OWN_FARE_MODES } from '@/constants/tripOptions';
import { useEngine } from '@/hooks/useEngine';
import type { Connection, StatedMode } from '@/models/itinerary/types';

import type { EditorControls } from './editorTypes';

interface ModeMenuProps {
  connection: Connection;
  controls: EditorControls;
  onClose: () => void;
}

const MODE_OPTIONS = [undefined, 'rail', ...OWN_FARE_MODES] as const;

function formatMode(mode: StatedMode | undefined): string {
  if (mode === undefined) return t`Recommended way`;
  return mode === 'rail' ? t`Train` : formatOwnFareMode(mode);
}

export function ModeMenu({ connection, controls, onClose }: ModeMenuProps) {
  const engine = useEngine();
  const from = formatStopName(engine, connection.from);
  const to = formatStopName(engine, connection.to);
  return (
    <Sheet title={t`${from} to ${to}`} onClose={onClose}>
      <ChoiceField
        label={t`How will you travel?`}
        hint={t`To choose a particular train or enter a fare, edit the leg in the saved trip.`}
        options={MODE_OPTIONS}
        getLabel={formatMode}
        value={connection.mode}
        onChange={(mode) => {
          onClose();
          controls.applyEdit({ kind: 'set_mode', connection, mode });
        }}
      />
    </Sheet>
  );
}
