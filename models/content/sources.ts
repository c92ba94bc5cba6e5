import sourceFiles from '@/assets/content/sources';

export interface Source {
  id: string;
  name: string;
  /** What the app takes from it, in the traveller's words. */
  usedFor: string;
  /** The address without a scheme. It is displayed, never fetched. */
  address?: string;
  /** The licence or copyright notice that the source asks for. */
  credit?: string;
}

interface SourceGroup {
  title: string;
  sources: Source[];
}

export function listSourceGroups(): readonly SourceGroup[] {
  return sourceFiles;
}
