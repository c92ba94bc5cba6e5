import { t } from '@lingui/core/macro';
import PhoneOff from 'lucide-react-native/icons/phone-off';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useSurvivalKit } from '@/hooks/useSurvivalKit';
import type { EmergencyNumber } from '@/models/content/survival/types';
import { translateContent } from '@/utils/i18n';

import { CallButtons } from './CallButtons';
import { GuideList } from './GuideList';

function NumberCards({ numbers }: { numbers: readonly EmergencyNumber[] }) {
  return numbers.map((number) => (
    <Card key={number.id}>
      <Heading>{translateContent(number.title)}</Heading>
      <CallButtons number={number} />
      <AppText variant="caption">{translateContent(number.description)}</AppText>
    </Card>
  ));
}

export function NumbersScreen() {
  const { listEmergencyNumbers, listFirstAidGuides } = useSurvivalKit();
  const numbers = listEmergencyNumbers();
  return (
    <Screen title={t`Emergency numbers`}>
      <NumberCards numbers={numbers.filter((number) => !number.isForAdvice)} />
      <Section title={t`First aid until help comes`}>
        <GuideList guides={listFirstAidGuides()} />
      </Section>
      <NumberCards numbers={numbers.filter((number) => number.isForAdvice)} />
      <Notice
        tone="caution"
        icon={PhoneOff}
        title={t`Your phone may not be able to call`}
        message={t`A data-only SIM or pocket Wi-Fi usually cannot reach these numbers, so ask staff or anyone nearby. Public phones reach 119 and 110 without coins: if there is a red button, press it first.`}
      />
    </Screen>
  );
}
