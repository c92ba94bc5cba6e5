import { useRouter } from 'expo-router';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useGuideProgress } from '@/hooks/useGuideProgress';
import type { Guide } from '@/models/content/survival/types';

import { formatGuideProgress } from './formatGuideProgress';

function GuideRow({ guide }: { guide: Guide }) {
  const router = useRouter();
  const { doneStepIndexes } = useGuideProgress(guide.id);
  return (
    <ListRow
      title={guide.title}
      subtitle={formatGuideProgress(guide, doneStepIndexes)}
      onPress={() => router.push(`/help/guides/${guide.id}`)}
    />
  );
}

export function GuideList({ guides }: { guides: readonly Guide[] }) {
  return (
    <ListCard>
      {guides.map((guide) => (
        <GuideRow key={guide.id} guide={guide} />
      ))}
    </ListCard>
  );
}
