import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import CircleX from 'lucide-react-native/icons/circle-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Footprints from 'lucide-react-native/icons/footprints';
import Ticket from 'lucide-react-native/icons/ticket';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import TicketPlus from 'lucide-react-native/icons/ticket-plus';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { formatChip } from '@/components/wording/chipText';
import type { Tone } from '@/constants/theme';
import type { LegChip } from '@/models/trips/evaluation/types';

const CHIP_STYLES: Record<LegChip['kind'], { tone: Tone; icon: LucideIcon }> = {
  ic: { tone: 'info', icon: CreditCard },
  ic_and_express_ticket: { tone: 'info', icon: TicketPlus },
  ticket: { tone: 'neutral', icon: Ticket },
  covered: { tone: 'positive', icon: CircleCheck },
  partial: { tone: 'caution', icon: CirclePlus },
  not_covered: { tone: 'negative', icon: CircleX },
  outside_window: { tone: 'caution', icon: CalendarX },
  paid_by: { tone: 'positive', icon: TicketCheck },
  walk: { tone: 'neutral', icon: Footprints },
};

export function SegmentChips({ chips }: { chips: readonly LegChip[] }) {
  return (
    <Row gap="xs" isWrapping style={styles.chips}>
      {chips.map((chip, index) => (
        <Badge key={index} label={formatChip(chip)} {...CHIP_STYLES[chip.kind]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { maxWidth: '100%' },
});
