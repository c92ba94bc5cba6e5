import MapPin from 'lucide-react-native/icons/map-pin';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';

import { StationPicker } from '@/components/stations/StationPicker';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { useStarredPhrases } from '@/hooks/useStarredPhrases';
import { useSurvivalKit } from '@/hooks/useSurvivalKit';
import { useTheme } from '@/hooks/useTheme';
import type { Phrase } from '@/models/content/survival/types';

import { MissingHelpScreen } from './MissingHelpScreen';
import { PhraseActions } from './PhraseActions';
import { StaffCard } from './StaffCard';
import { type SlotStation, StationSlotField } from './StationSlotField';
import { TermNotes } from './TermNotes';

function StarButton({ phraseId }: { phraseId: string }) {
  const theme = useTheme();
  const { starredPhraseIds, toggleStar } = useStarredPhrases();
  const isStarred = starredPhraseIds.includes(phraseId);
  return (
    <IconButton
      icon={Star}
      label={isStarred ? 'Remove star' : 'Star this phrase'}
      color={isStarred ? theme.accent : theme.ink}
      isFilled={isStarred}
      onPress={() => toggleStar(phraseId)}
    />
  );
}

function PhraseCard({ phrase }: { phrase: Phrase }) {
  return (
    <Card>
      <Heading variant="title">{phrase.en}</Heading>
      <AppText variant="largeTitle" isJapanese>
        {phrase.ja}
      </AppText>
      <Divider />
      <Column gap="xxs">
        <AppText variant="label" isMuted>
          How to say it
        </AppText>
        <AppText>{phrase.romaji}</AppText>
      </Column>
    </Card>
  );
}

export function PhraseScreen({ phraseId }: { phraseId: string }) {
  const { fillStationSlot, findPhrase } = useSurvivalKit();
  const [station, setStation] = useState<SlotStation>();
  const [overlay, setOverlay] = useState<'picker' | 'staff_card' | null>(null);

  const template = findPhrase(phraseId);
  if (!template) return <MissingHelpScreen subject="phrase" />;

  const phrase = fillStationSlot(template, station);
  const isComplete = !template.hasStationSlot || station !== undefined;
  const openPicker = () => setOverlay('picker');
  const closeOverlay = () => setOverlay(null);

  function pickStation(pickedStation: SlotStation) {
    setStation(pickedStation);
    closeOverlay();
  }

  const mainAction = isComplete ? (
    <Button icon={Maximize2} label="Show to staff" onPress={() => setOverlay('staff_card')} />
  ) : (
    <Button icon={MapPin} label="Choose a station" onPress={openPicker} />
  );
  return (
    <Screen title="Phrase" actions={<StarButton phraseId={phrase.id} />} footer={mainAction}>
      <PhraseCard phrase={phrase} />
      {template.hasStationSlot && <StationSlotField station={station} onChange={setStation} onSearch={openPicker} />}
      {isComplete && <PhraseActions ja={phrase.ja} />}
      <TermNotes text={phrase.en} />
      {overlay === 'picker' && <StationPicker title="Which station?" onPick={pickStation} onClose={closeOverlay} />}
      {overlay === 'staff_card' && <StaffCard {...phrase} onClose={closeOverlay} />}
    </Screen>
  );
}
