import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { StationPicker } from '@/components/stations/StationPicker';
import { Button } from '@/components/ui/Button';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Row } from '@/components/ui/Layout';
import { COMMON_STOPS } from '@/constants/commonStops';

export function StopChips({ onAdd }: { onAdd: (stationId: string) => void }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Row gap="xs" isWrapping>
        {COMMON_STOPS.map(({ label, stationId }) => (
          <ChoiceChip
            key={stationId}
            label={label}
            aria-label={`Add ${label}`}
            onPress={() => onAdd(stationId)}
            isGrowing
          />
        ))}
      </Row>
      <Button variant="secondary" icon={Search} label="Search for another stop" onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <StationPicker
          title="Add a stop"
          onClose={() => setIsPickerOpen(false)}
          onChoose={({ stationId }) => {
            setIsPickerOpen(false);
            onAdd(stationId);
          }}
        />
      )}
    </>
  );
}
