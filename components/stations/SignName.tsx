import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { type BilingualName, getLocalName } from '@/utils/i18n';
import { SOURCE_LOCALE } from '@/utils/languages';

interface SignNameProps extends Pick<AppTextProps, 'variant' | 'style'> {
  name: BilingualName;
  /** Defaults to true unless the local name is the romanised one. */
  showsRomanisedName?: boolean;
}

/** A name as Japan's signs show it, in Japanese and romanised. It goes under the name in the reader's language. */
export function SignName({
  name,
  showsRomanisedName = getLocalName(name) !== name.nameEn,
  variant = 'caption',
  style,
}: SignNameProps) {
  return (
    <AppText variant={variant} isMuted isJapanese style={style}>
      {name.nameJa}
      {showsRomanisedName && <AppText variant={variant} isMuted locale={SOURCE_LOCALE}>{` ${name.nameEn}`}</AppText>}
    </AppText>
  );
}
