import { Suspense } from 'react';

import { StaffCard } from '@/components/survival/StaffCard';
import { useSurvivalKit } from '@/hooks/useSurvivalKit';
import type { BilingualText } from '@/models/content/survival/types';

export interface StaffRequest extends BilingualText {
  /** The Survival kit's replies that staff can point at. */
  answerIds: readonly string[];
}

interface StaffRequestCardProps {
  request: StaffRequest;
  onClose: () => void;
}

function LoadedCard({ request: { en, ja, answerIds }, onClose }: StaffRequestCardProps) {
  const { getAnswers } = useSurvivalKit();
  return <StaffCard en={en} ja={ja} answers={getAnswers(answerIds)} onClose={onClose} />;
}

/** The screen behind it stays in view while the kit's replies load. */
export function StaffRequestCard(props: StaffRequestCardProps) {
  return (
    <Suspense>
      <LoadedCard {...props} />
    </Suspense>
  );
}
