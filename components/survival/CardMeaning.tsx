import { t } from '@lingui/core/macro';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { MIN_TOUCH_SIZE, space } from '@/constants/theme';

interface CardMeaningProps {
  text: string;
  isCompact: boolean;
}

/** The largest fraction of the window's height that the meaning takes from the Japanese. */
const MAX_HEIGHT_RATIO = 0.135;

function TextOrButton({ text, isCompact, onPress }: CardMeaningProps & { onPress: () => void }) {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const [textHeight, setTextHeight] = useState(0);
  if (textHeight > maxHeight) {
    return <Button variant="link" icon={Languages} label={t`What this says`} onPress={onPress} />;
  }
  return (
    <AppText
      variant={isCompact ? 'caption' : 'body'}
      onLayout={(event) => setTextHeight(event.nativeEvent.layout.height)}
      style={styles.text}
    >
      {text.replaceAll('\n', ' · ')}
    </AppText>
  );
}

/** A staff card's text in the reader's language. One that is too tall for the card's header opens in a sheet. */
export function CardMeaning({ text, isCompact }: CardMeaningProps) {
  const { width } = useWindowDimensions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.container}>
      {/* A new key measures the text again. */}
      <TextOrButton key={`${width}:${text}`} text={text} isCompact={isCompact} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title={t`What this says`} onClose={() => setIsSheetOpen(false)}>
          <AppText>{text}</AppText>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  text: { paddingVertical: space.xs },
});
