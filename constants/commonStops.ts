/** The stops that a quick verdict offers as chips, roughly from east to west along the usual first trip. */
export const COMMON_STOPS = [
  { label: 'Narita Airport', stationId: 'narita-airport-terminal-1' },
  { label: 'Haneda Airport', stationId: 'haneda-airport-terminal-3' },
  { label: 'Tokyo', stationId: 'tokyo' },
  { label: 'Hakone', stationId: 'hakone-yumoto' },
  { label: 'Mt Fuji', stationId: 'kawaguchiko' },
  { label: 'Kanazawa', stationId: 'kanazawa' },
  { label: 'Kyoto', stationId: 'kyoto' },
  { label: 'Nara', stationId: 'nara' },
  { label: 'Osaka', stationId: 'osaka' },
  { label: 'Kansai Airport', stationId: 'kansai-airport' },
  { label: 'Himeji', stationId: 'himeji' },
  { label: 'Hiroshima', stationId: 'hiroshima' },
  { label: 'Miyajima', stationId: 'miyajima-pier' },
  { label: 'Fukuoka', stationId: 'hakata' },
] as const;
