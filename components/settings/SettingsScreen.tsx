import { useRouter } from 'expo-router';

import { AppText } from '@/components/ui/AppText';
import { Card, ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { DATA_VERSION, FARES_AS_OF } from '@/constants/dataVersion';
import { IC_CARD_EXPLANATION, SEAT_EXPLANATIONS } from '@/constants/terms';
import { useSettings } from '@/hooks/useSettings';
import { formatDate } from '@/utils/dates';

import { BackupSection } from './BackupSection';
import { CurrencySection } from './CurrencySection';
import { DamagedCopySection } from './DamagedCopySection';

const TERM_EXPLANATIONS = [IC_CARD_EXPLANATION, ...Object.values(SEAT_EXPLANATIONS)];

export function SettingsScreen() {
  const router = useRouter();
  const { settings, updateSettings } = useSettings();
  return (
    <Screen title="Settings" isRoot>
      <CurrencySection />
      <BackupSection />
      <DamagedCopySection />
      <Section title="Privacy">
        <ListCard>
          <SwitchRow
            label="Anonymous analytics"
            hint="Lets Tabifare count which features are used, never names, routes or your location. This version sends nothing, even when this is on."
            value={settings.analyticsOn}
            onChange={(analyticsOn) => updateSettings({ analyticsOn })}
          />
        </ListCard>
      </Section>
      <Section title="Fare data">
        <ListCard>
          <ListRow title="Fares as of" subtitle={formatDate(FARES_AS_OF, 'dayMonthYear')} />
          <ListRow title="Data version" subtitle={DATA_VERSION} />
          <ListRow
            title="Data sources"
            subtitle="Where the figures come from, and how far to trust them"
            onPress={() => router.push('/sources')}
          />
        </ListCard>
      </Section>
      <Section title="Words you will meet">
        <Card>
          {TERM_EXPLANATIONS.map((explanation) => (
            <AppText key={explanation}>{explanation}</AppText>
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
