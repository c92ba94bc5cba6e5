import { t } from '@lingui/core/macro';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';

import { BilingualRow } from '@/components/survival/BilingualRow';
import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useEngine } from '@/hooks/useEngine';
import type { BoardingQuestion } from '@/models/guidance/questions';
import type { Segment } from '@/models/segments/types';
import { getLocalName } from '@/utils/i18n';

import { type StaffRequest, StaffRequestCard } from './StaffRequestCard';

function buildQuestionRequest(question: BoardingQuestion): StaffRequest {
  const service = getLocalName(question.service);
  const to = getLocalName(question.to);
  const serviceJa = question.service.nameJa;
  const toJa = question.to.nameJa;
  switch (question.kind) {
    case 'platform':
      return {
        en: t`I am going to ${to}. Which platform is the ${service}?`,
        ja: `${toJa}まで行きます。「${serviceJa}」は何番線ですか。`,
        answerIds: ['this-platform', 'opposite-platform', 'write-down', 'follow-me'],
      };
    case 'stops_at':
      return {
        en: t`Does this train stop at ${to}?`,
        ja: `この電車は${toJa}に止まりますか。`,
        answerIds: ['stops', 'does-not-stop', 'opposite-direction', 'change-needed'],
      };
    case 'boarding_point':
      return {
        en: t`I am going to ${to}. Where do I board the ${service}?`,
        ja: `${toJa}まで行きます。「${serviceJa}」の乗り場はどこですか。`,
        answerIds: ['straight', 'left', 'right', 'follow-me'],
      };
    case 'goes_to':
      return {
        en: t`Does this go to ${to}?`,
        ja: `これは${toJa}に行きますか。`,
        answerIds: ['yes', 'no', 'opposite-direction'],
      };
  }
}

export function BoardingQuestions({ segment }: { segment: Segment }) {
  const requests = useEngine().listBoardingQuestions(segment).map(buildQuestionRequest);
  const [shownIndex, setShownIndex] = useState<number | null>(null);
  const shownRequest = shownIndex === null ? undefined : requests[shownIndex];
  return (
    <Section title={t`Ask on the way`} hint={t`Tap a question to show it to staff.`}>
      <ListCard>
        {requests.map((request, index) => (
          <BilingualRow key={index} text={request} trailingIcon={Maximize2} onPress={() => setShownIndex(index)} />
        ))}
      </ListCard>
      {shownRequest && <StaffRequestCard request={shownRequest} onClose={() => setShownIndex(null)} />}
    </Section>
  );
}
