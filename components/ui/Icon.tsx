import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

interface IconProps {
  /** Import each glyph by its own path, such as `lucide-react-native/icons/plus`: Metro does not tree-shake. */
  glyph: LucideIcon;
  size?: number;
  color?: string;
  isFilled?: boolean;
}

/** A decorative icon, hidden from screen readers. Memoised, because each of its strokes is a component. */
export const Icon = memo(function Icon({ glyph: Glyph, size = 20, color, isFilled }: IconProps) {
  const theme = useTheme();
  const strokeColor = color ?? theme.ink;
  return (
    <View aria-hidden>
      <Glyph size={size} color={strokeColor} fill={isFilled ? strokeColor : 'none'} />
    </View>
  );
});
