import { t } from '@lingui/core/macro';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Answer } from '@/models/content/survival/types';
import { translateContent } from '@/utils/i18n';
import { fillSlots, listEmptySlots, listSlots, type PhraseTemplate, type SlotValues } from '@/utils/phraseSlots';

import { PhraseStaffCard } from './PhraseStaffCard';

interface ResponseChoicesProps {
  question: Answer;
  slotValues?: SlotValues;
  onBack: () => void;
}

interface ResponseChoice {
  template: PhraseTemplate;
  slotValues: SlotValues;
}

/** A prefilled response is offered blank as well, since the traveller may not have ridden as planned. */
function listChoices(template: PhraseTemplate, slotValues: SlotValues): ResponseChoice[] {
  const blankChoice = { template, slotValues: {} };
  const isPrefilled = listEmptySlots(template, slotValues).length < listSlots(template).length;
  return isPrefilled ? [{ template, slotValues }, blankChoice] : [blankChoice];
}

/** A question from staff, above the responses that the traveller can show. */
export function ResponseChoices({ question, slotValues = {}, onBack }: ResponseChoicesProps) {
  const [shownChoice, setShownChoice] = useState<ResponseChoice>();
  const questionText = translateContent(question.en);
  useAnnouncement(questionText);

  const choices = question.responses?.flatMap((template) => listChoices(template, slotValues));
  return (
    <Column gap="xs">
      <Row gap="xs">
        <IconButton icon={ArrowLeft} label={t`Back to the replies`} onPress={onBack} />
        <Column isFlexible>
          <AppText variant="bodyStrong">{questionText}</AppText>
          <AppText variant="caption" isJapanese isMuted>
            {question.ja}
          </AppText>
        </Column>
      </Row>
      {choices?.map((choice) => {
        const label = fillSlots(choice.template, choice.slotValues).en;
        return (
          <Button
            key={label}
            variant="secondary"
            icon={Maximize2}
            label={label}
            onPress={() => setShownChoice(choice)}
          />
        );
      })}
      {shownChoice && <PhraseStaffCard {...shownChoice} onClose={() => setShownChoice(undefined)} />}
    </Column>
  );
}
