import serviceFiles from '@/assets/content/services';
import stoppingServiceFile from '@/assets/content/stoppingServices.json';
import type { Operation, ServiceRecord } from '@/models/content/schemas/services';

export const serviceRecords = serviceFiles as readonly ServiceRecord[];

/** By line id. */
export const stoppingOperations = stoppingServiceFile as unknown as Partial<Record<string, Operation>>;
