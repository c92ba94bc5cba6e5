import { plural, t } from '@lingui/core/macro';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Eraser from 'lucide-react-native/icons/eraser';
import { useEffect, useState } from 'react';

import { DiscardGuard } from '@/components/navigation/DiscardGuard';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FooterError } from '@/components/ui/FooterError';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { MAX_LEGS_PER_TRIP } from '@/constants/limits';
import { useEngine } from '@/hooks/useEngine';
import { useFontScale } from '@/hooks/useFontScale';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import type { DateOrder, ParsedItinerary, StartDate } from '@/models/itinerary/text/types';
import { formatDate } from '@/utils/dates';

const INPUT_HEIGHT = 240;

interface PasteFormProps {
  text: string;
  onChangeText: (text: string) => void;
  onParse: (parsed: ParsedItinerary) => void;
}

type Failure = 'nothing_pasted' | 'no_places' | 'too_long' | 'too_many_legs';
type AmbiguousDate = StartDate & { kind: 'ambiguous' };

interface DateQuestionProps {
  date: AmbiguousDate;
  onAnswer: (dateOrder: DateOrder) => void;
  onClose: () => void;
}

const DATE_ORDERS: readonly DateOrder[] = ['month_first', 'day_first'];

function DateQuestion({ date: { text, dates }, onAnswer, onClose }: DateQuestionProps) {
  const actions = DATE_ORDERS.map((dateOrder) => ({
    label: formatDate(dates[dateOrder], 'full'),
    icon: CalendarDays,
    onPress: () => onAnswer(dateOrder),
  }));
  return (
    <ActionSheet title={t`When does your trip start?`} actions={actions} onClose={onClose}>
      <AppText>{t`“${text}” can be read two ways.`}</AppText>
    </ActionSheet>
  );
}

function describeFailure(failure: Failure, maxLength: number): string {
  switch (failure) {
    case 'nothing_pasted':
      return t`Nothing was pasted. Copy your itinerary first, or press and hold the box above and choose Paste.`;
    case 'no_places':
      return t`We found no places in Japan in this text. Name the cities or sights, such as “Tokyo 3 nights, Kyoto 2”.`;
    case 'too_long':
      return plural(maxLength, {
        other: 'This text has over # characters. Paste only the part with your days and places.',
      });
    case 'too_many_legs':
      return t`This is more than the ${MAX_LEGS_PER_TRIP} legs that a trip can have. Paste it in parts.`;
  }
}

export function PasteForm({ text, onChangeText, onParse }: PasteFormProps) {
  const engine = useEngine();
  const today = useToday();
  const fontScale = useFontScale();
  const { readClipboardText } = useServices();
  const [failure, setFailure] = useState<Failure | null>(null);
  const [ambiguousDate, setAmbiguousDate] = useState<AmbiguousDate | null>(null);

  useEffect(() => engine.prepareItineraryParser(), [engine]);

  function changeText(newText: string) {
    setFailure(null);
    onChangeText(newText);
  }

  async function pasteText() {
    const copiedText = await readClipboardText().catch(() => '');
    if (copiedText.trim() === '') setFailure('nothing_pasted');
    else if (copiedText.length > engine.MAX_PASTED_TEXT_LENGTH) setFailure('too_long');
    else changeText(copiedText);
  }

  function parseText(dateOrder?: DateOrder) {
    const result = engine.parseItinerary(text, { today, dateOrder });
    if (result.kind !== 'parsed') {
      setFailure(result.kind);
    } else if (engine.listHops(engine.groupPastedStops(result.stops).stays, today).length > MAX_LEGS_PER_TRIP) {
      setFailure('too_many_legs');
    } else if (result.startDate.kind === 'ambiguous') {
      setAmbiguousDate(result.startDate);
    } else {
      onParse(result);
    }
  }

  const hasText = text.trim() !== '';
  const footer = (
    <>
      {failure && <FooterError message={describeFailure(failure, engine.MAX_PASTED_TEXT_LENGTH)} />}
      {hasText ? (
        <Button label={t`Read my itinerary`} onPress={() => parseText()} />
      ) : (
        <Button icon={ClipboardPaste} label={t`Paste`} onPress={() => void pasteText()} />
      )}
    </>
  );
  return (
    <Screen title={t`Paste your itinerary`} footer={footer}>
      <AppText>
        {t`Copy it from your notes, a chat, a chatbot or a spreadsheet, in English, Chinese, Korean or Japanese.`}
      </AppText>
      <TextField
        label={t`Your itinerary`}
        hint={t`The text is read on this device and never stored. Only its places and days are kept.`}
        placeholder={t`Land at Narita on 5 April\nTokyo 4 nights, day trip to Nikko\nKyoto 3 nights\nHiroshima 2 nights\nFly home from Kansai Airport`}
        multiline
        autoComplete="off"
        autoCorrect={false}
        value={text}
        onChangeText={changeText}
        // A placeholder cannot scroll, so the empty box grows with the text size.
        style={{ height: hasText ? INPUT_HEIGHT : INPUT_HEIGHT * fontScale }}
      />
      {hasText && <Button variant="link" icon={Eraser} label={t`Clear`} onPress={() => changeText('')} />}
      {ambiguousDate && (
        <DateQuestion date={ambiguousDate} onAnswer={parseText} onClose={() => setAmbiguousDate(null)} />
      )}
      <DiscardGuard hasUnsavedChanges={hasText} />
    </Screen>
  );
}
