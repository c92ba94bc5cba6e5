import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/theme';
import { useEngine } from '@/hooks/useEngine';

import { StationField } from './StationField';
import { StationPicker } from './StationPicker';

export interface StationPairDraft {
  fromStationId: string | null;
  toStationId: string | null;
}

interface StationPairFieldsProps extends StationPairDraft {
  onChange: (pair: StationPairDraft) => void;
}

type PairField = keyof StationPairDraft;

const FIELD_TEXTS: Record<PairField, { label: string; pickerTitle: string }> = {
  fromStationId: { label: 'From', pickerTitle: 'Where from?' },
  toStationId: { label: 'To', pickerTitle: 'Where to?' },
};

export function StationPairFields({ fromStationId, toStationId, onChange }: StationPairFieldsProps) {
  const { findStation } = useEngine();
  const [openField, setOpenField] = useState<PairField | null>(null);
  const pair = { fromStationId, toStationId };

  function renderField(field: PairField) {
    const stationId = pair[field];
    const station = stationId === null ? undefined : findStation(stationId);
    return (
      <StationField
        label={FIELD_TEXTS[field].label}
        name={station?.nameEn}
        nameJa={station?.nameJa}
        onPress={() => setOpenField(field)}
      />
    );
  }

  return (
    <Column gap="sm">
      <Card style={styles.card}>
        <Column isFlexible>
          {renderField('fromStationId')}
          <Divider />
          {renderField('toStationId')}
        </Column>
        <IconButton
          icon={ArrowUpDown}
          label="Swap stations"
          disabled={fromStationId === toStationId}
          onPress={() => onChange({ fromStationId: toStationId, toStationId: fromStationId })}
          style={styles.swap}
        />
      </Card>
      {fromStationId !== null && fromStationId === toStationId && (
        <Notice tone="negative" message="From and To are the same station. Change one of them." />
      )}
      {openField && (
        <StationPicker
          title={FIELD_TEXTS[openField].pickerTitle}
          onClose={() => setOpenField(null)}
          onPick={(station) => {
            setOpenField(null);
            onChange({ ...pair, [openField]: station.id });
          }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  swap: { marginHorizontal: space.xs },
});
