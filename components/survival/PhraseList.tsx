import { t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useRideContext } from '@/hooks/useRideContext';
import { useTheme } from '@/hooks/useTheme';
import type { Phrase } from '@/models/content/survival/types';
import { fillSlots } from '@/utils/phraseSlots';
import { buildRideParams } from '@/utils/rideContext';

import { BilingualRow } from './BilingualRow';
import { PhraseStaffCard } from './PhraseStaffCard';

/** The text opens the phrase's screen, and the button beside it opens the staff card. */
export function PhraseRow({ phrase }: { phrase: Phrase }) {
  const router = useRouter();
  const theme = useTheme();
  const isStacked = useIsLargeText();
  const ride = useRideContext();
  const [isShownToStaff, setIsShownToStaff] = useState(false);
  const text = fillSlots(phrase, ride);
  const meaning = text.en;

  function openPhrase() {
    router.push({ pathname: '/help/phrases/[phraseId]', params: { phraseId: phrase.id, ...buildRideParams(ride) } });
  }

  function showToStaff() {
    // After a search, the keyboard would cover the replies.
    Keyboard.dismiss();
    setIsShownToStaff(true);
  }

  return (
    <View style={!isStacked && styles.row}>
      <Column isFlexible={!isStacked}>
        <BilingualRow text={text} onPress={openPhrase} />
      </Column>
      <Touchable
        aria-label={t`Show to staff: ${meaning}`}
        onPress={showToStaff}
        style={[isStacked ? styles.buttonBelow : styles.buttonBeside, { borderColor: theme.border }]}
      >
        <Icon glyph={Maximize2} color={theme.accent} />
        <AppText variant="small" color={theme.accent}>
          {t({ message: 'Show', context: 'Short for “Show to staff”' })}
        </AppText>
      </Touchable>
      {isShownToStaff && (
        <PhraseStaffCard template={phrase} slotValues={ride} onClose={() => setIsShownToStaff(false)} />
      )}
    </View>
  );
}

export function PhraseList({ phrases }: { phrases: readonly Phrase[] }) {
  return (
    <ListCard>
      {phrases.map((phrase) => (
        <PhraseRow key={phrase.id} phrase={phrase} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  buttonBelow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  buttonBeside: { alignItems: 'center', gap: space.xxs, minWidth: 56, padding: space.xs, borderLeftWidth: 1 },
});
