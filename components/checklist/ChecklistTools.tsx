import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { Checklist } from '@/hooks/useChecklist';
import { useEngine } from '@/hooks/useEngine';
import { useExportFile } from '@/hooks/useExportFile';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import type { Trip } from '@/models/trips/records';
import { buildCalendarFile } from '@/utils/calendarFile';

import { listCalendarEvents } from './calendarEvents';
import { TicketOfficeCard } from './TicketOfficeCard';

/** The ticket-office card and the calendar export. Each is offered only while it would hold something. */
export function ChecklistTools({ trip, checklist }: { trip: Trip; checklist: Checklist }) {
  const engine = useEngine();
  const today = useToday();
  const { getNow } = useServices();
  const exportFile = useExportFile();
  const [isCardOpen, setIsCardOpen] = useState(false);
  const orders = engine.listOfficeOrders(checklist.items);
  const hasOrders = orders.stopoverTickets.length + orders.seatOrders.length > 0;
  const events = listCalendarEvents(engine, trip, checklist, today);
  if (events.length === 0) return null;
  return (
    <>
      <ButtonRow>
        {hasOrders && <Button variant="secondary" label={t`Ticket office card`} onPress={() => setIsCardOpen(true)} />}
        <Button
          variant="secondary"
          label={t`Add to calendar`}
          onPress={() => exportFile('calendar', buildCalendarFile(events, getNow()))}
        />
      </ButtonRow>
      {isCardOpen && <TicketOfficeCard orders={orders} onClose={() => setIsCardOpen(false)} />}
    </>
  );
}
