import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/theme';
import { useEngine } from '@/hooks/useEngine';
import type { Endpoint } from '@/models/trips/types';

import { StationField } from './StationField';
import { StationPicker } from './StationPicker';

export interface EndpointPair {
  from: Endpoint | null;
  to: Endpoint | null;
}

interface EndpointPairFieldsProps extends EndpointPair {
  /** Also offers the typed text, for a place that is not in the station list. */
  allowsTypedNames?: boolean;
  onChange: (pair: EndpointPair) => void;
}

type PairField = keyof EndpointPair;

const FIELD_TEXTS: Record<PairField, { label: string; pickerTitle: string }> = {
  from: { label: 'From', pickerTitle: 'Where from?' },
  to: { label: 'To', pickerTitle: 'Where to?' },
};

export function isSameEndpoint(from: Endpoint, to: Endpoint): boolean {
  return from.stationId === to.stationId && (from.stationId !== null || from.name === to.name);
}

export function EndpointPairFields({ from, to, allowsTypedNames, onChange }: EndpointPairFieldsProps) {
  const { findStation } = useEngine();
  const [openField, setOpenField] = useState<PairField | null>(null);
  const pair = { from, to };

  function pickEndpoint(field: PairField, endpoint: Endpoint) {
    setOpenField(null);
    onChange({ ...pair, [field]: endpoint });
  }

  function renderField(field: PairField) {
    const endpoint = pair[field];
    return (
      <StationField
        label={FIELD_TEXTS[field].label}
        name={endpoint?.name}
        nameJa={endpoint?.stationId ? findStation(endpoint.stationId)?.nameJa : undefined}
        onPress={() => setOpenField(field)}
      />
    );
  }

  return (
    <Column gap="sm">
      <Card style={styles.card}>
        <Column isFlexible>
          {renderField('from')}
          <Divider />
          {renderField('to')}
        </Column>
        <IconButton
          icon={ArrowUpDown}
          label="Swap stations"
          disabled={!from && !to}
          onPress={() => onChange({ from: to, to: from })}
          style={styles.swap}
        />
      </Card>
      {from && to && isSameEndpoint(from, to) && (
        <Notice tone="negative" message="From and To are the same station. Change one of them." />
      )}
      {openField && (
        <StationPicker
          title={FIELD_TEXTS[openField].pickerTitle}
          onClose={() => setOpenField(null)}
          onPick={(station) => pickEndpoint(openField, { stationId: station.id, name: station.nameEn })}
          onPickText={allowsTypedNames ? (name) => pickEndpoint(openField, { stationId: null, name }) : undefined}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  swap: { marginHorizontal: space.xs },
});
