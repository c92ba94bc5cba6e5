import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/theme';
import { useEngine } from '@/hooks/useEngine';

import { findEndpoint, type PlaceEndpoint } from './findEndpoint';
import { StationField } from './StationField';
import { StationPicker } from './StationPicker';

export interface EndpointPair {
  from: PlaceEndpoint | null;
  to: PlaceEndpoint | null;
}

interface EndpointPairFieldsProps extends EndpointPair {
  /** Also offers the typed text, for a place that is not in the station list. */
  allowsTypedNames?: boolean;
  /** The trip's other stops, which rank namesakes. The pair's other end is added to them. */
  contextStationIds?: readonly string[];
  onChange: (pair: EndpointPair) => void;
}

type PairField = keyof EndpointPair;

const FIELD_TEXTS: Record<PairField, { label: string; pickerTitle: string }> = {
  from: { label: 'From', pickerTitle: 'Where from?' },
  to: { label: 'To', pickerTitle: 'Where to?' },
};

export function isSameEndpoint(from: PlaceEndpoint, to: PlaceEndpoint): boolean {
  return from.stationId === to.stationId && (from.stationId !== null || from.name === to.name);
}

export function EndpointPairFields({
  from,
  to,
  allowsTypedNames,
  contextStationIds = [],
  onChange,
}: EndpointPairFieldsProps) {
  const engine = useEngine();
  const [openField, setOpenField] = useState<PairField | null>(null);
  const pair = { from, to };

  function pickEndpoint(field: PairField, endpoint: PlaceEndpoint | null) {
    setOpenField(null);
    onChange({ ...pair, [field]: endpoint });
  }

  function renderField(field: PairField) {
    const endpoint = pair[field];
    return (
      <StationField
        label={FIELD_TEXTS[field].label}
        name={endpoint?.name}
        nameJa={endpoint?.stationId ? engine.findStation(endpoint.stationId)?.nameJa : undefined}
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
          contextStationIds={contextStationIds}
          onChoose={({ stationId, placeId }) => pickEndpoint(openField, findEndpoint(engine, stationId, placeId))}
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
