import { t } from '@lingui/core/macro';

import { SegmentChips } from '@/components/segments/SegmentChips';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { explainIcCard } from '@/components/wording/termText';
import type { LegChip } from '@/models/trips/evaluation/types';

export function ChipLegend() {
  const legend: [chip: LegChip, meaning: string][] = [
    [{ kind: 'ic' }, explainIcCard()],
    [{ kind: 'ic_and_express_ticket' }, t`Tap your card, and also buy a ticket for the express train.`],
    [{ kind: 'ticket' }, t`Tapping a card won’t work. Without a pass, buy a ticket.`],
    [{ kind: 'covered' }, t`The pass pays for the whole ride.`],
    [{ kind: 'partial', owedYen: 4960 }, t`The pass pays for part, and you pay the amount shown.`],
    [{ kind: 'not_covered', reason: 'other_operator' }, t`You pay the full fare, even with the pass.`],
  ];
  return (
    <Section title={t`Which card works?`} hint={t`Choose two stations, and each way to go gets labels like these.`}>
      <Card>
        {legend.map(([chip, meaning]) => (
          <Column key={chip.kind} gap="xs">
            <SegmentChips chips={[chip]} />
            <AppText variant="caption">{meaning}</AppText>
          </Column>
        ))}
      </Card>
    </Section>
  );
}
