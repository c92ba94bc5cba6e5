import { useState } from 'react';

import type { ParsedItinerary } from '@/models/itinerary/text/types';

import { PastedTripEditor } from './PastedTripEditor';
import { PasteForm } from './PasteForm';

/** The text can hold booking references, so it lives only in this state: never in the store, and never in a URL. */
export function PasteScreen() {
  const [text, setText] = useState('');
  const [parsed, setParsed] = useState<ParsedItinerary | null>(null);
  if (parsed) return <PastedTripEditor parsed={parsed} onEditText={() => setParsed(null)} />;
  return <PasteForm text={text} onChangeText={setText} onParse={setParsed} />;
}
