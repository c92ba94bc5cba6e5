import { t } from '@lingui/core/macro';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { MIN_TOUCH_SIZE, space } from '@/constants/theme';

interface CardMeaningProps {
  text: string;
  isCompact: boolean;
  onOpen: () => void;
}

/** The largest fraction of the window's height that the meaning takes from the Japanese. */
const MAX_HEIGHT_RATIO = 0.135;

/** A staff card's text in the reader's language. Once it measures too tall, a button replaces it until a remount. */
export function CardMeaning({ text, isCompact, onOpen }: CardMeaningProps) {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const [textHeight, setTextHeight] = useState(0);
  return (
    <View style={styles.container}>
      {textHeight > maxHeight ? (
        <Button variant="link" icon={Languages} label={t`What this says`} onPress={onOpen} />
      ) : (
        <AppText
          variant={isCompact ? 'caption' : 'body'}
          onLayout={(event) => setTextHeight(event.nativeEvent.layout.height)}
          style={styles.text}
        >
          {text.replaceAll('\n', ' · ')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  text: { paddingVertical: space.xs },
});
