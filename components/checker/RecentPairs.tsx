import Clock from 'lucide-react-native/icons/clock';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useEngine } from '@/hooks/useEngine';
import { useRecentPairs } from '@/hooks/useRecentPairs';
import type { StationPair } from '@/models/store/types';

export function RecentPairs({ onPick }: { onPick: (pair: StationPair) => void }) {
  const { findStation } = useEngine();
  const rows = useRecentPairs().recentPairs.flatMap((pair) => {
    const from = findStation(pair.fromStationId);
    const to = findStation(pair.toStationId);
    if (!from || !to) return [];
    return (
      <ListRow
        key={`${from.id} ${to.id}`}
        icon={Clock}
        title={`${from.nameEn} to ${to.nameEn}`}
        onPress={() => onPick(pair)}
      />
    );
  });
  if (rows.length === 0) return null;
  return (
    <Section title="Recent">
      <ListCard>{rows}</ListCard>
    </Section>
  );
}
