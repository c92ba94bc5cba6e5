import PhoneOff from 'lucide-react-native/icons/phone-off';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useSurvivalKit } from '@/hooks/useSurvivalKit';

import { CallButtons } from './CallButtons';

export function NumbersScreen() {
  const { listEmergencyNumbers } = useSurvivalKit();
  return (
    <Screen title="Emergency numbers">
      {listEmergencyNumbers().map((number) => (
        <Card key={number.id}>
          <Heading>{number.title}</Heading>
          <CallButtons number={number} />
          <AppText variant="caption">{number.description}</AppText>
        </Card>
      ))}
      <Notice
        tone="caution"
        icon={PhoneOff}
        title="Your phone may not be able to call"
        message="A data-only SIM or pocket Wi-Fi usually cannot reach these numbers, so ask staff or anyone nearby. Public phones reach 119 and 110 without coins: if there is a red button, press it first."
      />
    </Screen>
  );
}
