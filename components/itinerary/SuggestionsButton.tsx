import { t } from '@lingui/core/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatPlanName } from '@/components/plan/planName';
import { formatPlanTotal } from '@/components/plan/planText';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, radius, space } from '@/constants/theme';
import type { TripTerms } from '@/hooks/useAdviceTerms';
import { useEngine } from '@/hooks/useEngine';
import { useSuggestions } from '@/hooks/useSuggestions';
import { useTheme } from '@/hooks/useTheme';
import type { AdviceState } from '@/hooks/useTripAdvice';
import type { Suggestion } from '@/models/itinerary/suggestions/types';
import type { Itinerary } from '@/models/itinerary/types';
import { formatYen } from '@/utils/money';

import { describeSuggestion } from './suggestionText';

interface SuggestionsButtonProps {
  /** Called only once `state` is final, since reading a long trip's itinerary would delay its screen. */
  getItinerary: () => Itinerary;
  trip: TripTerms;
  /** The answer for that itinerary. */
  state: AdviceState;
  /** `message` confirms the change. */
  onApply: (suggestion: Suggestion, message: string) => void;
}

function SuggestionCard({ suggestion, onApply }: { suggestion: Suggestion; onApply: (message: string) => void }) {
  const { title, detail } = describeSuggestion(useEngine(), suggestion);
  const amount = formatYen(suggestion.savingYen);
  const plan = formatPlanName(suggestion.plan);
  const total = formatPlanTotal(suggestion.plan);
  return (
    <Card>
      <Column gap="xs">
        <Badge tone="positive" icon={PiggyBank} label={t`Saves ${amount}`} />
        <Heading level={3}>{title}</Heading>
        <AppText variant="caption">{detail}</AppText>
        <AppText variant="caption" isMuted>{t`New total: ${total} (${plan})`}</AppText>
      </Column>
      <Button
        variant="secondary"
        label={t`Apply`}
        aria-label={t`Apply: ${title}`}
        onPress={() => onApply(t`Trip changed, saving ${amount}`)}
      />
    </Card>
  );
}

/** Opens the changes that would make the trip cheaper. Renders nothing until one has been found. */
export function SuggestionsButton({ getItinerary, trip, state, onApply }: SuggestionsButtonProps) {
  const { fill, ink } = useTheme().tones.positive;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [hadSuggestions, setHadSuggestions] = useState(false);
  const suggestions = useSuggestions(getItinerary, trip, state);
  // An edit starts a new search. Holding the button's place keeps the content around it from moving twice.
  if (!suggestions) return hadSuggestions ? <View style={styles.placeholder} /> : null;
  const hasSuggestions = suggestions.length > 0;
  if (hasSuggestions !== hadSuggestions) setHadSuggestions(hasSuggestions);
  if (!suggestions[0]) return null;

  const amount = formatYen(suggestions[0].savingYen);
  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={[styles.button, { backgroundColor: fill }]}>
        <Icon glyph={PiggyBank} color={ink} />
        <AppText variant="label" color={ink} style={styles.label}>{t`A change saves ${amount}`}</AppText>
        <Icon glyph={ChevronRight} size={16} color={ink} />
      </Touchable>
      {isSheetOpen && (
        <Sheet title={t`Change this and save`} onClose={() => setIsSheetOpen(false)}>
          <AppText variant="caption" isMuted>
            {t`You keep your first and last day, every place, and anything you have bought. Check that your hotels can change.`}
          </AppText>
          {suggestions.map((suggestion) => (
            <SuggestionCard
              key={suggestion.change.kind}
              suggestion={suggestion}
              onApply={(message) => {
                setIsSheetOpen(false);
                onApply(suggestion, message);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.md,
  },
  placeholder: { height: MIN_TOUCH_SIZE },
  label: { flexGrow: 1 },
});
