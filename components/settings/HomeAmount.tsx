import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { useHomeCurrency } from '@/hooks/useHomeCurrency';

/** Shows `yen` in the home currency, or nothing when none is set or `yen` is zero. */
export function HomeAmount({ yen, ...textProps }: { yen: number } & AppTextProps) {
  const text = useHomeCurrency().formatHomeAmount(yen);
  if (text === null || yen === 0) return null;
  return (
    <AppText variant="caption" isMuted {...textProps}>
      {text}
    </AppText>
  );
}
