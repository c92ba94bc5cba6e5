import { t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { useDeviceLocale } from '@/hooks/usePreferredLocale';
import { useSettings } from '@/hooks/useSettings';
import { useShowToast } from '@/hooks/useShowToast';
import { getActiveLanguage } from '@/utils/i18n';
import { getLanguage, LOCALES } from '@/utils/languages';
import { resetFailedImports } from '@/utils/lazyModule';
import { loadCatalogs } from '@/utils/translations';

interface LanguageOptionProps {
  /** Null for the option to follow the device. */
  locale: string | null;
  isSelected: boolean;
  onPress: () => void;
}

function LanguageOption({ locale, isSelected, onPress }: LanguageOptionProps) {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.option}>
      <AppText variant="bodyStrong" locale={locale ?? undefined}>
        {locale ? getLanguage(locale).name : t`Same as this device`}
      </AppText>
      {isSelected && <Icon glyph={Check} />}
    </Touchable>
  );
}

export function LanguageSection() {
  const { settings, updateSettings } = useSettings();
  const deviceLocale = useDeviceLocale();
  const showToast = useShowToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chosenLocale = LOCALES.find((locale) => locale === settings.language) ?? null;

  async function chooseLocale(locale: string | null) {
    setIsSheetOpen(false);
    try {
      await loadCatalogs(locale ?? deviceLocale);
      updateSettings({ language: locale });
    } catch {
      resetFailedImports();
      showToast(t`That language could not be loaded. Go online and try again.`);
    }
  }

  return (
    <Section title={t`Language`}>
      <ListCard>
        <ListRow
          icon={Languages}
          title={getActiveLanguage().name}
          subtitle={chosenLocale === null ? t`Same as this device` : undefined}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && (
        <Sheet title={t`Language`} onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label={t`Language`}>
            <ListCard>
              {[null, ...LOCALES].map((locale) => (
                <LanguageOption
                  key={locale ?? 'device'}
                  locale={locale}
                  isSelected={locale === chosenLocale}
                  onPress={() => void chooseLocale(locale)}
                />
              ))}
            </ListCard>
          </View>
          <AppText variant="caption" isMuted>
            {t`An AI language model wrote the translations. No native speaker has reviewed them.`}
          </AppText>
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    padding: space.lg,
  },
});
