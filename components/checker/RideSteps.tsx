import { useRouter } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Nfc from 'lucide-react-native/icons/nfc';
import { useState } from 'react';

import { formatPassNote } from '@/components/segments/segmentText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { formatIcRefusal } from '@/components/wording/paymentText';
import { IC_CARD_EXPLANATION } from '@/constants/terms';
import { useEngine } from '@/hooks/useEngine';
import type { FareMedium } from '@/models/segments/gates/types';
import type { Segment } from '@/models/segments/types';

import { InstructionRow } from './InstructionRow';

const MEDIUM_LABELS: Record<FareMedium, string> = { pass: 'Rail pass', ic: 'IC card', ticket: 'Paper tickets' };

function getMediumHint(medium: FareMedium, segment: Segment): string | undefined {
  if (medium === 'pass') return formatPassNote(segment) ?? 'The Japan Rail Pass pays for the whole journey.';
  if (medium === 'ic') return IC_CARD_EXPLANATION;
  return segment.payment.reason ? formatIcRefusal(segment.payment.reason) : undefined;
}

function BankCardNotice({ isAccepted }: { isAccepted: boolean }) {
  return isAccepted ? (
    <Notice
      tone="positive"
      icon={Nfc}
      title="A contactless bank card works too"
      message="Use a gate with the contactless symbol, and tap the same card in and out. It pays the adult paper fare, even for a child."
    />
  ) : (
    <Notice
      tone="neutral"
      icon={Nfc}
      title="Don’t tap a bank card"
      message="At least one gate on this journey doesn’t take contactless bank cards, as far as we know."
    />
  );
}

/** The gates, trains and walks of a segment, for the way of paying that the traveller selects. */
export function RideSteps({ segment }: { segment: Segment }) {
  const router = useRouter();
  const { listFareMedia, listInstructions } = useEngine();
  const media = listFareMedia(segment);
  const hasGates = media.length > 0;
  const [medium, setMedium] = useState(media[0] ?? 'ticket');
  return (
    <>
      {hasGates && (
        <ChoiceField
          label="I’m travelling with"
          hint={getMediumHint(medium, segment)}
          options={media}
          getLabel={(option) => MEDIUM_LABELS[option]}
          value={medium}
          onChange={setMedium}
        />
      )}
      <Section title="Step by step">
        <ListCard>
          {listInstructions(segment, medium).map((instruction, index) => (
            <InstructionRow key={index} instruction={instruction} />
          ))}
        </ListCard>
        {hasGates && (
          <>
            <BankCardNotice isAccepted={segment.payment.acceptsBankCard} />
            <Button
              variant="link"
              icon={LifeBuoy}
              label="What if the gate closes?"
              onPress={() => router.navigate('/help/guides/gate-closed')}
            />
          </>
        )}
      </Section>
    </>
  );
}
