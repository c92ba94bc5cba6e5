import riseFile from '@/assets/content/tariffs/announced-rises.json';
import connectionFile from '@/assets/content/tariffs/express-connections.json';
import expressFiles from '@/assets/content/tariffs/expresses';
import greenChargeFile from '@/assets/content/tariffs/green-charges.json';
import nozomiTicketFile from '@/assets/content/tariffs/nozomi-ticket.json';
import shinkansenFiles from '@/assets/content/tariffs/shinkansen';
import trainFiles from '@/assets/content/trains';
import type {
  AnnouncedRise,
  ExpressConnection,
  ExpressRevision,
  GreenChargeRevision,
  NozomiTicketRecord,
  RevisedRecord,
  ShinkansenRevision,
  Train,
} from '@/models/content/schemas/surcharges';

export const trains = trainFiles as readonly Train[];
export const expressTables = expressFiles as readonly RevisedRecord<ExpressRevision>[];
export const shinkansenTables = shinkansenFiles as readonly RevisedRecord<ShinkansenRevision>[];
export const greenChargeTables = greenChargeFile as readonly RevisedRecord<GreenChargeRevision>[];
export const expressConnections = connectionFile as readonly ExpressConnection[];
export const announcedRises = riseFile as readonly AnnouncedRise[];
export const nozomiTicket = nozomiTicketFile as NozomiTicketRecord;
