import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

interface LiveRegionProps extends ViewProps {
  /** What `children` say. iOS has no live regions, so there each change of this text is announced. */
  text: string;
}

/** Has a screen reader speak `children` when they change. A phone ignores `aria-live` on Text. */
export function LiveRegion({ text, ...props }: LiveRegionProps) {
  const previousTextRef = useRef(text);
  useEffect(() => {
    if (Platform.OS === 'ios' && text !== previousTextRef.current) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
    previousTextRef.current = text;
  }, [text]);

  return <View aria-live="polite" collapsable={false} {...props} />;
}
