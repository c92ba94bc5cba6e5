/** The ids of the places that the stop editor offers as chips, roughly from east to west along the usual first trip. */
export const COMMON_PLACE_IDS = [
  'narita-airport',
  'haneda-airport',
  'tokyo',
  'hakone',
  'mt-fuji',
  'kanazawa',
  'kyoto',
  'nara',
  'osaka',
  'kansai-airport',
  'himeji',
  'hiroshima',
  'miyajima',
  'fukuoka',
] as const;
