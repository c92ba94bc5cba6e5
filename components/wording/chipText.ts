import type { Chip } from '@/models/segments/types';
import { i18n } from '@/utils/i18n';
import { formatYen } from '@/utils/money';

export function formatChip(chip: Chip): string {
  switch (chip.kind) {
    case 'ic':
      return i18n._('IC card OK');
    case 'ic_and_express_ticket':
      return i18n._('IC + express ticket');
    case 'ticket':
      return i18n._('Ticket needed');
    case 'covered':
      return i18n._('Pass covers');
    case 'partial':
      return i18n._('Pass + {amount}', { amount: formatYen(chip.owedYen) });
    case 'not_covered':
      return i18n._('Not on pass');
    case 'walk':
      return i18n._('{minutes, plural, one {Walk, about # minute} other {Walk, about # minutes}}', {
        minutes: chip.minutes,
      });
  }
}
