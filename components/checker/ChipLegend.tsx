import { SegmentChips } from '@/components/segments/SegmentChips';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { IC_CARD_EXPLANATION } from '@/constants/terms';
import type { Chip } from '@/models/segments/types';

const LEGEND: readonly (Chip & { meaning: string })[] = [
  { kind: 'ic', meaning: IC_CARD_EXPLANATION },
  {
    kind: 'ic_and_express_ticket',
    meaning: 'Tap your card, and also buy a ticket for the express train.',
  },
  { kind: 'ticket', meaning: 'Tapping a card won’t work. Without a pass, buy a ticket.' },
  { kind: 'covered', meaning: 'The Japan Rail Pass pays for the whole ride.' },
  { kind: 'partial', owedYen: 4960, meaning: 'The pass pays for part, and you pay the amount shown.' },
  { kind: 'not_covered', meaning: 'You pay the full fare, even with the pass.' },
];

export function ChipLegend() {
  return (
    <Section title="Which card works?" hint="Choose two stations, and each way to go gets labels like these.">
      <Card>
        {LEGEND.map((entry) => (
          <Column key={entry.kind} gap="xs">
            <SegmentChips chips={[entry]} />
            <AppText variant="caption">{entry.meaning}</AppText>
          </Column>
        ))}
      </Card>
    </Section>
  );
}
