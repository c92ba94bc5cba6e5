import { t } from '@lingui/core/macro';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/theme';
import { useEngine } from '@/hooks/useEngine';
import { getLocalName } from '@/utils/i18n';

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
  /** Accepts a pair whose ends are one station, such as a bus ride within a city. */
  allowsSameEndpoint?: boolean;
  /** The trip's other stops, which rank namesakes. The pair's other end is added to them. */
  contextStationIds?: readonly string[];
  onChange: (pair: EndpointPair) => void;
}

type PairField = keyof EndpointPair;

function isSameEndpoint(from: PlaceEndpoint, to: PlaceEndpoint): boolean {
  return from.stationId === to.stationId && (from.stationId !== null || from.name === to.name);
}

function describeSameEndpoint({ name: fromName }: PlaceEndpoint, { name: toName }: PlaceEndpoint): string {
  return fromName === toName
    ? t`From and To are the same station. Change one of them.`
    : t`${fromName} and ${toName} use the same stop, so we have no fare between them.`;
}

export function EndpointPairFields({
  from,
  to,
  allowsTypedNames,
  allowsSameEndpoint,
  contextStationIds = [],
  onChange,
}: EndpointPairFieldsProps) {
  const engine = useEngine();
  const [openField, setOpenField] = useState<PairField | null>(null);
  const pair = { from, to };
  const otherStationId = (openField === 'from' ? to : from)?.stationId;

  function pickEndpoint(field: PairField, endpoint: PlaceEndpoint | null) {
    setOpenField(null);
    onChange({ ...pair, [field]: endpoint });
  }

  function renderField(field: PairField, label: string) {
    const endpoint = pair[field];
    const station = endpoint?.stationId ? engine.findStation(endpoint.stationId) : undefined;
    const record = engine.findPlace(endpoint?.placeId) ?? station;
    const name = record ? getLocalName(record) : endpoint?.name;
    const stationName = station && getLocalName(station);
    return (
      <StationField
        label={label}
        name={name}
        signName={record}
        stationName={stationName === name ? undefined : stationName}
        onPress={() => setOpenField(field)}
      />
    );
  }

  return (
    <Column gap="sm">
      <Card style={styles.card}>
        <Column isFlexible>
          {renderField('from', t`From`)}
          <Divider />
          {renderField('to', t`To`)}
        </Column>
        <IconButton
          icon={ArrowUpDown}
          label={t`Swap stations`}
          disabled={!from && !to}
          onPress={() => onChange({ from: to, to: from })}
          style={styles.swap}
        />
      </Card>
      {!allowsSameEndpoint && from && to && isSameEndpoint(from, to) && (
        <Notice tone="negative" message={describeSameEndpoint(from, to)} />
      )}
      {openField && (
        <StationPicker
          title={openField === 'from' ? t`Where from?` : t`Where to?`}
          onClose={() => setOpenField(null)}
          contextStationIds={otherStationId ? [...contextStationIds, otherStationId] : contextStationIds}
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
