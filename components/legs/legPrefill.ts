/** The query parameters that prefill a new leg. They come from a link, so any of them may be absent or invalid. */
export type LegPrefill = {
  from?: string;
  to?: string;
  fromPlaceId?: string;
  toPlaceId?: string;
  segmentId?: string;
  seat?: string;
};
