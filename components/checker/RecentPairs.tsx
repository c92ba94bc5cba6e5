import { t } from '@lingui/core/macro';
import Clock from 'lucide-react-native/icons/clock';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useEngine } from '@/hooks/useEngine';
import { useRecentPairs } from '@/hooks/useRecentPairs';
import type { StationPair } from '@/models/store/types';
import { getLocalName } from '@/utils/i18n';

export function RecentPairs({ onPick }: { onPick: (pair: StationPair) => void }) {
  const { findStation } = useEngine();
  const rows = useRecentPairs().flatMap((pair) => {
    const fromStation = findStation(pair.fromStationId);
    const toStation = findStation(pair.toStationId);
    if (!fromStation || !toStation) return [];
    const from = getLocalName(fromStation);
    const to = getLocalName(toStation);
    return (
      <ListRow
        key={`${fromStation.id} ${toStation.id}`}
        icon={Clock}
        title={t`${from} to ${to}`}
        onPress={() => onPick(pair)}
      />
    );
  });
  if (rows.length === 0) return null;
  return (
    <Section title={t`Recent`}>
      <ListCard>{rows}</ListCard>
    </Section>
  );
}
