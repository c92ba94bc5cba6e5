import sourceFiles from '@/assets/content/sources';
import type { SourceGroup } from '@/models/content/schemas/sources';

export const sourceGroups = sourceFiles as readonly SourceGroup[];
