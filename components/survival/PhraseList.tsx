import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { ListCard } from '@/components/ui/Card';
import { useSurvivalKit } from '@/hooks/useSurvivalKit';
import type { Phrase } from '@/models/content/survival/types';

import { BilingualRow } from './BilingualRow';

export function PhraseList({ phrases }: { phrases: readonly Phrase[] }) {
  const { fillStationSlot } = useSurvivalKit();
  const router = useRouter();
  return (
    <ListCard>
      {phrases.map((phrase) => (
        <BilingualRow
          key={phrase.id}
          text={fillStationSlot(phrase)}
          trailingIcon={ChevronRight}
          onPress={() => router.push(`/help/phrases/${phrase.id}`)}
        />
      ))}
    </ListCard>
  );
}
