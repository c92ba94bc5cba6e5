import { useState } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';

import { fitFontSize, FITTED_LINE_HEIGHT_RATIO } from './fitFontSize';

/** Fills the available space with `text`, as large as fits. It scrolls if even the smallest size overflows. */
export function FittedJapanese({ text }: { text: string }) {
  const [layout, setLayout] = useState<LayoutRectangle>();
  const fontSize = layout && fitFontSize(text, layout);
  return (
    <ScrollView
      tabIndex={0}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      style={styles.frame}
      contentContainerStyle={styles.content}
    >
      <AppText
        isJapanese
        allowFontScaling={false}
        textBreakStrategy="simple"
        style={fontSize ? { fontSize, lineHeight: fontSize * FITTED_LINE_HEIGHT_RATIO } : styles.unmeasured}
      >
        {text}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  unmeasured: { opacity: 0 },
});
