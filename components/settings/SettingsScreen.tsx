import { t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';

import { AppText } from '@/components/ui/AppText';
import { Card, ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { explainIcCard, explainSeat } from '@/components/wording/termText';
import { DATA_VERSION, FARES_AS_OF } from '@/constants/dataVersion';
import { SEATS } from '@/constants/tripOptions';
import { useSettings } from '@/hooks/useSettings';
import { formatDate } from '@/utils/dates';

import { BackupSection } from './BackupSection';
import { CurrencySection } from './CurrencySection';
import { DamagedCopySection } from './DamagedCopySection';
import { LanguageSection } from './LanguageSection';

export function SettingsScreen() {
  const router = useRouter();
  const { settings, updateSettings } = useSettings();
  return (
    <Screen title={t`Settings`} isRoot>
      <LanguageSection />
      <CurrencySection />
      <BackupSection />
      <DamagedCopySection />
      <Section title={t`Privacy`}>
        <ListCard>
          <SwitchRow
            label={t`Anonymous analytics`}
            hint={t`Lets Tabifare count which features are used, never names, routes or your location. This version sends nothing, even when this is on.`}
            value={settings.analyticsOn}
            onChange={(analyticsOn) => updateSettings({ analyticsOn })}
          />
          <ListRow title={t`Privacy policy`} onPress={() => router.navigate('/privacy')} />
        </ListCard>
      </Section>
      <Section title={t`Fare data`}>
        <ListCard>
          <ListRow title={t`Fares as of`} subtitle={formatDate(FARES_AS_OF, 'dayMonthYear')} />
          <ListRow title={t`Data version`} subtitle={DATA_VERSION} />
          <ListRow
            title={t`Data sources`}
            subtitle={t`Where the figures come from, and how far to trust them`}
            onPress={() => router.navigate('/sources')}
          />
        </ListCard>
      </Section>
      <Section title={t`Words you will meet`}>
        <Card>
          {[explainIcCard(), ...SEATS.map(explainSeat)].map((explanation) => (
            <AppText key={explanation}>{explanation}</AppText>
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
