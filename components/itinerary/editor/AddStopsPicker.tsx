import { t } from '@lingui/core/macro';
import { type ReactNode, useState } from 'react';

import { StationSearch } from '@/components/stations/StationSearch';
import { Button } from '@/components/ui/Button';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { useEngine } from '@/hooks/useEngine';
import { useRestoreFocus } from '@/hooks/useRestoreFocus';
import type { Stop } from '@/models/itinerary/types';

interface AddStopsPickerProps {
  contextStationIds: readonly string[];
  /** Says what the last pick did. */
  status: ReactNode;
  onAdd: (newStop: Stop) => void;
  onClose: () => void;
}

/** A place search that stays open, so that each further stop takes one tap. */
export function AddStopsPicker({ contextStationIds, status, onAdd, onClose }: AddStopsPickerProps) {
  const { createStop } = useEngine();
  const [pickCount, setPickCount] = useState(0);
  const title = t`Add stops`;
  useRestoreFocus();
  return (
    <Overlay label={title} onClose={onClose}>
      <Screen
        title={title}
        onClose={onClose}
        footer={pickCount > 0 && <Button label={t`Done`} onPress={onClose} />}
        hasOwnScroll
      >
        <StationSearch
          // A new search is empty and has the focus.
          key={pickCount}
          autoFocus
          contextStationIds={contextStationIds}
          intro={pickCount > 0 && status}
          onChoose={(choice) => {
            setPickCount(pickCount + 1);
            onAdd(createStop(choice));
          }}
        />
      </Screen>
    </Overlay>
  );
}
