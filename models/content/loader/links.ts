import linkFiles from '@/assets/content/links';
import type { LinkRecord } from '@/models/content/schemas/links';

export const linkRecords = linkFiles as readonly LinkRecord[];
