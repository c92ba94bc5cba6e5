import type { LucideIcon } from 'lucide-react-native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Footprints from 'lucide-react-native/icons/footprints';
import Ticket from 'lucide-react-native/icons/ticket';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import TicketPlus from 'lucide-react-native/icons/ticket-plus';
import { StyleSheet } from 'react-native';

import { LineSwatch } from '@/components/stations/LineSwatch';
import { StationRoundel } from '@/components/stations/StationRoundel';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/theme';
import { SEAT_LABELS } from '@/constants/tripOptions';
import type { FareMedium, Instruction, RideInstruction } from '@/models/segments/gates/types';
import type { StepStop } from '@/models/segments/types';
import { formatMinutes } from '@/utils/text';

const MEDIUM_ICONS: Record<FareMedium, LucideIcon> = { pass: TicketCheck, ic: CreditCard, ticket: Ticket };
const ICON_SIZE = 22;
const TRACK_WIDTH = 8;

function TextRow({ icon, title, text }: { icon: LucideIcon; title: string; text: string }) {
  return (
    <Row gap="md" align="flex-start" accessible style={styles.row}>
      <Icon glyph={icon} size={ICON_SIZE} />
      <Column isFlexible>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText>{text}</AppText>
      </Column>
    </Row>
  );
}

function StopName({ action, stop, color }: { action: string; stop: StepStop; color: string }) {
  return (
    <Column accessible>
      <AppText variant="small" isMuted>
        {action}
      </AppText>
      <Row isWrapping style={styles.names}>
        <AppText variant="heading">{stop.nameEn}</AppText>
        {stop.number !== null && <StationRoundel number={stop.number} color={color} />}
      </Row>
      <AppText isJapanese isMuted>
        {stop.nameJa}
      </AppText>
    </Column>
  );
}

function RideRow({ instruction }: { instruction: RideInstruction }) {
  const { ride, from, to, towards, nameEn, nameJa, lineName, lineColor, seat, excludedTrainNames } = instruction;
  const details = [
    instruction.operatorName,
    !nameEn.includes(lineName) && lineName,
    seat && `${SEAT_LABELS[seat]} seat`,
    `about ${formatMinutes(Math.max(1, ride.minutes))}`,
  ];
  return (
    <Row gap="md" align="stretch" style={styles.row}>
      <LineSwatch color={lineColor} style={styles.track} />
      <Column gap="md" isFlexible>
        {!ride.isThrough && <StopName action="Board at" stop={from} color={lineColor} />}
        <Column accessible>
          <AppText variant="bodyStrong">{`${nameEn} towards ${towards.nameEn}`}</AppText>
          <AppText isJapanese isMuted>{`${nameJa} ${towards.nameJa}方面`}</AppText>
          <AppText variant="caption" isMuted>
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </Column>
        {excludedTrainNames.length > 0 && (
          <Notice
            tone="caution"
            title={`Don’t board a ${excludedTrainNames.join(' or ')}`}
            message="The pass alone is not valid on it, even in an unreserved car. You may be charged the full fare."
          />
        )}
        {instruction.notes.length > 0 && <Notice message={instruction.notes.join(' ')} />}
        <StopName action={instruction.staysOnBoard ? 'Stay on board at' : 'Get off at'} stop={to} color={lineColor} />
      </Column>
    </Row>
  );
}

export function InstructionRow({ instruction }: { instruction: Instruction }) {
  switch (instruction.kind) {
    case 'ride':
      return <RideRow instruction={instruction} />;
    case 'purchase':
      return <TextRow icon={TicketPlus} title="Before the gate" text={instruction.text} />;
    case 'gate':
      return <TextRow icon={MEDIUM_ICONS[instruction.medium]} title={instruction.title} text={instruction.text} />;
    case 'walk': {
      const { from, to, minutes } = instruction;
      const text = `About ${formatMinutes(minutes)} from ${from.nameEn}.`;
      return <TextRow icon={Footprints} title={`Walk to ${to.nameEn}`} text={text} />;
    }
  }
}

const styles = StyleSheet.create({
  row: { padding: space.lg },
  names: { rowGap: 0 },
  track: { width: TRACK_WIDTH, marginHorizontal: (ICON_SIZE - TRACK_WIDTH) / 2 },
});
