import { sourceGroups } from './loader/sources';
import type { SourceGroup } from './schemas/sources';

export function listSourceGroups(): readonly SourceGroup[] {
  return sourceGroups;
}
