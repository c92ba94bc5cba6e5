import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { type BilingualName, getLocalName } from '@/utils/i18n';
import { SOURCE_LOCALE } from '@/utils/languages';

interface SignNameProps extends Pick<AppTextProps, 'variant' | 'style'> {
  name: BilingualName;
}

/** A name as Japan's signs show it, to go with `getLocalName`: in Japanese, and romanised unless the local name is. */
export function SignName({ name, variant = 'caption', style }: SignNameProps) {
  return (
    <AppText variant={variant} isMuted isJapanese style={style}>
      {name.nameJa}
      {getLocalName(name) !== name.nameEn && (
        <AppText variant={variant} isMuted locale={SOURCE_LOCALE}>{` ${name.nameEn}`}</AppText>
      )}
    </AppText>
  );
}
