import { memoizeByIdentity } from '@/utils/lazy';

/** Returns the JSON of a trip or of its legs. They are immutable, so an edit serializes only the trip that it changes. */
export const getRecordJson = memoizeByIdentity((record: object) => JSON.stringify(record));
