import { useState } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { fitJapaneseText } from '@/utils/japaneseLayout';

/** Fills its parent with `text`, as large as fits. It scrolls if even the smallest size overflows. */
export function FittedJapanese({ text }: { text: string }) {
  const [frame, setFrame] = useState<LayoutRectangle>();
  const layout = frame && fitJapaneseText(text, frame);
  const lineStyle = layout ? { fontSize: layout.fontSize, lineHeight: layout.lineHeight } : styles.unmeasured;
  return (
    <ScrollView
      tabIndex={0}
      onLayout={(event) => setFrame(event.nativeEvent.layout)}
      style={StyleSheet.absoluteFill}
      contentContainerStyle={styles.content}
    >
      <View accessible accessibilityLanguage="ja" style={styles.lines}>
        {(layout?.lines ?? [text]).map((line, index) => (
          <AppText key={index} isJapanese allowFontScaling={false} style={lineStyle}>
            {line}
          </AppText>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  lines: { maxWidth: '100%' },
  unmeasured: { opacity: 0 },
});
