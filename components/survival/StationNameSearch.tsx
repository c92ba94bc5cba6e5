import { t } from '@lingui/core/macro';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { Suspense, useState } from 'react';

import { StationRow } from '@/components/stations/StationRow';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { useEngine } from '@/hooks/useEngine';
import type { SlotValue } from '@/utils/phraseSlots';

import { OwnStationChips } from './OwnStationChips';

interface PickProps {
  onPick: (value: SlotValue) => void;
}

function MatchingStations({ name, onPick }: PickProps & { name: string }) {
  const matches = useEngine().searchStationsByName(name);
  if (matches.length === 0) return null;
  return (
    <Section title={t`Or pick a station`} hint={t`Staff then see its name in Japanese.`}>
      <ListCard>
        {matches.map((match) => (
          <StationRow key={match.station.id} summary={match} onPress={() => onPick(match.station)} />
        ))}
      </ListCard>
    </Section>
  );
}

/**
 * Staff charge the fare by the station that they are told. So this offers the typed name itself and stations of that
 * name, and never the station that serves a sight or a district.
 */
export function StationNameSearch({ maxLength, onPick }: PickProps & { maxLength?: number }) {
  const [text, setText] = useState('');
  const name = text.trim();
  return (
    <>
      <SearchField
        label={t`Search stations`}
        placeholder={t`Name as on the signs`}
        autoFocus
        autoCapitalize="words"
        maxLength={maxLength}
        value={text}
        onChangeText={setText}
      />
      {name === '' ? (
        <OwnStationChips onChange={onPick} />
      ) : (
        <>
          <ListCard>
            <ListRow
              icon={PencilLine}
              title={t`Use “${name}”`}
              subtitle={t`Staff see it as you typed it`}
              onPress={() => onPick(name)}
            />
          </ListCard>
          <Suspense>
            <MatchingStations name={name} onPick={onPick} />
          </Suspense>
        </>
      )}
    </>
  );
}
