import areaFiles from '@/assets/content/passAreas';
import passFiles from '@/assets/content/passes';
import visitorTicketFiles from '@/assets/content/visitorTickets';
import type { PassRecord, SharedAreaRecord, VisitorTicketRecord } from '@/models/content/schemas/products';

export const sharedAreaRecords = areaFiles as readonly SharedAreaRecord[];

export const passRecords = passFiles as readonly PassRecord[];

export const visitorTicketRecords = visitorTicketFiles as readonly VisitorTicketRecord[];
