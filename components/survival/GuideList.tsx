import { useRouter } from 'expo-router';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useGuideProgress } from '@/hooks/useGuideProgress';
import { useRideContext } from '@/hooks/useRideContext';
import type { Guide } from '@/models/content/survival/types';
import { translateContent } from '@/utils/i18n';
import { buildRideParams } from '@/utils/rideContext';

import { formatGuideProgress } from './formatGuideProgress';

export function GuideRow({ guide }: { guide: Guide }) {
  const router = useRouter();
  const params = { guideId: guide.id, ...buildRideParams(useRideContext()) };
  const { doneStepIndexes } = useGuideProgress(guide.id);
  return (
    <ListRow
      title={translateContent(guide.title)}
      subtitle={formatGuideProgress(guide, doneStepIndexes)}
      onPress={() => router.push({ pathname: '/help/guides/[guideId]', params })}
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
