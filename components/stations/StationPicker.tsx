import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { useRestoreFocus } from '@/hooks/useRestoreFocus';

import { StationSearch, type StationSearchProps } from './StationSearch';

interface StationPickerProps extends Pick<StationSearchProps, 'onChoose' | 'onPickText' | 'contextStationIds'> {
  title: string;
  /** Called when the traveller cancels. After a pick, the caller unmounts the picker. */
  onClose: () => void;
}

/** A full-screen station search that is open while it is mounted. */
export function StationPicker({ title, onClose, ...searchProps }: StationPickerProps) {
  useRestoreFocus();
  return (
    <Overlay label={title} onClose={onClose}>
      <Screen title={title} onClose={onClose} hasOwnScroll>
        <StationSearch autoFocus {...searchProps} />
      </Screen>
    </Overlay>
  );
}
