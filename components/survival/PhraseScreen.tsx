import { t } from '@lingui/core/macro';
import MapPin from 'lucide-react-native/icons/map-pin';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { useRideContext } from '@/hooks/useRideContext';
import { useSurvivalKit } from '@/hooks/useSurvivalKit';
import type { Phrase } from '@/models/content/survival/types';
import { SOURCE_LOCALE } from '@/utils/languages';
import {
  fillSlots,
  isStationSlot,
  listEmptySlots,
  listSlots,
  type Slot,
  type SlotValue,
  type SlotValues,
} from '@/utils/phraseSlots';

import { MissingHelpScreen } from './MissingHelpScreen';
import { PhraseActions } from './PhraseActions';
import { PhraseStaffCard } from './PhraseStaffCard';
import { SlotField } from './SlotField';
import { SlotPrompt } from './SlotPrompt';
import { StarButton } from './StarButton';
import { TermNotes } from './TermNotes';

function PhraseCard({ en, ja, romaji }: ReturnType<typeof fillSlots>) {
  return (
    <Card>
      <Heading variant="title">{en}</Heading>
      <AppText variant="largeTitle" isJapanese>
        {ja}
      </AppText>
      <Divider />
      <Column gap="xxs">
        <AppText variant="label" isMuted>
          {t`How to say it`}
        </AppText>
        <AppText locale={SOURCE_LOCALE}>{romaji}</AppText>
      </Column>
    </Card>
  );
}

function getMainActionProps(emptySlot: Slot | undefined) {
  if (!emptySlot) return { icon: Maximize2, label: t`Show to staff` };
  if (isStationSlot(emptySlot)) return { icon: MapPin, label: t`Choose a station` };
  return { icon: PencilLine, label: t`Fill in the blank` };
}

function PhraseView({ phrase }: { phrase: Phrase }) {
  const [slotValues, setSlotValues] = useState<SlotValues>(useRideContext());
  const [promptedSlot, setPromptedSlot] = useState<Slot>();
  const [isShownToStaff, setIsShownToStaff] = useState(false);

  const text = fillSlots(phrase, slotValues);
  const [emptySlot] = listEmptySlots(phrase, slotValues);

  function fillSlot(slot: Slot, value: SlotValue) {
    setSlotValues({ ...slotValues, [slot]: value });
    setPromptedSlot(undefined);
  }

  const mainAction = (
    <Button
      {...getMainActionProps(emptySlot)}
      onPress={() => (emptySlot ? setPromptedSlot(emptySlot) : setIsShownToStaff(true))}
    />
  );
  return (
    <Screen title={t`Phrase`} actions={<StarButton phraseId={phrase.id} />} footer={mainAction}>
      <PhraseCard {...text} />
      {listSlots(phrase).map((slot) => (
        <SlotField
          key={slot}
          slot={slot}
          value={slotValues[slot]}
          onChange={(value) => fillSlot(slot, value)}
          onSearchStations={() => setPromptedSlot(slot)}
        />
      ))}
      {!emptySlot && <PhraseActions ja={text.ja} />}
      <TermNotes texts={[phrase.en]} />
      {promptedSlot && (
        <SlotPrompt
          slot={promptedSlot}
          onSubmit={(value) => fillSlot(promptedSlot, value)}
          onClose={() => setPromptedSlot(undefined)}
        />
      )}
      {isShownToStaff && (
        <PhraseStaffCard template={phrase} slotValues={slotValues} onClose={() => setIsShownToStaff(false)} />
      )}
    </Screen>
  );
}

export function PhraseScreen({ phraseId }: { phraseId: string }) {
  const phrase = useSurvivalKit().findPhrase(phraseId);
  return phrase ? <PhraseView phrase={phrase} /> : <MissingHelpScreen title={t`We can’t find this phrase`} />;
}
