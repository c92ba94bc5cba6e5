/** The schema of the network's JSON files under assets/content. Distances are integer tenths of a km. */
import type { IsoDate } from '@/utils/dates';
import type { ContentText } from '@/utils/i18n';

export interface Operator {
  id: string;
  nameEn: string;
  nameJa: string;
  /** `jr` is the six JR railways, which share one fare system. The JR ferry is `other`. */
  group: 'jr' | 'subway' | 'other';
}

export type Area =
  | 'tokyo'
  | 'airports'
  | 'kansai'
  | 'kyoto'
  | 'osaka'
  | 'hiroshima'
  | 'hokkaido'
  | 'tohoku'
  | 'kanto'
  | 'chubu'
  | 'chugoku'
  | 'shikoku'
  | 'kyushu'
  | 'okinawa';

export interface StationRecord {
  /** Stored in users' trips, so it never changes. */
  id: string;
  nameEn: string;
  nameJa: string;
  /** The name in hiragana. */
  reading: string;
  lat: number;
  lon: number;
  area: Area;
  /** Present only on a destination without fares, which no line lists. */
  nearestCoveredStationId?: string;
}

export interface PrefectureRecord {
  prefecture: string;
  stations: StationRecord[];
}

/** The kind of vehicle, which decides how to board and pay. A `boat` is a fast or sightseeing one. */
export type ServiceMode =
  'rail' | 'tram' | 'funicular' | 'ropeway' | 'local_bus' | 'highway_bus' | 'airport_bus' | 'ferry' | 'boat';

/** The modes beyond `ServiceMode` are kinds of `rail`. */
export type LineMode = ServiceMode | 'shinkansen' | 'mini_shinkansen' | 'subway' | 'monorail' | 'guideway';

/** `operatorId`, `isLocalClass` and `isInOsakaZone` describe the track from the previous stop to this one. */
export interface StopRecord {
  stationId: string;
  /** Operating distance from the line's first stop. */
  tenthsKm: number;
  /** Fare-calculation distance from the line's first stop. Defaults to `tenthsKm`. */
  fareTenthsKm?: number;
  /** The station number on this line, such as "JY17". */
  number?: string;
  /** Defaults to the line's `operatorId`. */
  operatorId?: string;
  isLocalClass?: boolean;
  isInOsakaZone?: boolean;
  /** Absent when `tenthsKm` was read in a source. */
  kmBasis?: 'recalled' | 'estimated';
}

export interface LineRecord {
  id: string;
  operatorId: string;
  nameEn: string;
  nameJa: string;
  mode: LineMode;
  color: string;
  /** A loop repeats its first station as its last stop. */
  isLoop?: boolean;
  /** Vehicles run only in the order of `stops`. */
  isOneWay?: boolean;
  stops: StopRecord[];
}

export type ServiceKind = 'shinkansen' | 'limited_express' | 'rapid' | 'local' | 'ferry';

/** A day of any year, as `MM-DD`. */
export type MonthDay = string;

/** The inclusive days of each year. It spans New Year if the first is the later one. */
export type Season = [first: MonthDay, last: MonthDay];

export interface Closure {
  firstDate: IsoDate;
  /** Absent while no reopening date is known. */
  lastDate?: IsoDate;
  /** A whole sentence. */
  reason: ContentText;
}

/** The days on which a service runs. */
export interface ServiceCalendar {
  season?: Season;
  /** Within these days it runs only at weekends and on public holidays. */
  weekendsOnlySeason?: Season;
  closures?: Closure[];
}

/** Whether a seat must be booked apart from paying the fare. A train's reserved seats are part of its surcharge. */
export type Reservation = 'none' | 'advised' | 'required';

/** A stopping pattern. Trains run in both directions. */
export interface ServiceRecord {
  /** Stored in users' trips as part of a `segmentId`, so it never changes. */
  id: string;
  nameEn: string;
  nameJa: string;
  kind: ServiceKind;
  /** Present only on a train with a surcharge. Patterns of one train share it. */
  trainId?: string;
  /** The lines ridden, in order. On a loop, the train takes the shorter arc between consecutive `stationIds`. */
  route: { lineId: string; stationIds: string[] }[];
  usualStopIds: string[];
  /** Stops made by fewer than about 85% of the trains. */
  occasionalStopIds?: string[];
  /** End-to-end running time. */
  minutes: number;
  /** Running time from the first stop to intermediate stops, by station id. Other stops are interpolated. */
  timingPoints?: Partial<Record<string, number>>;
  trainsPerHour: number;
  /** Absent for a service that runs every day. */
  calendar?: ServiceCalendar;
  /** The stops at either end of the route, terminus included, between which the train carries no passengers. */
  restrictedStopGroups?: string[][];
  /** On a circular route, the stations that platform signs give as the direction. */
  landmarkStationIds?: string[];
  notes?: ServiceNoteRecord[];
}

interface ServiceNoteRecord {
  text: ContentText;
  /** Limits the note to a ride that ends at one of these stations. */
  toStationIds?: string[];
  /** Limits the note to a ride that starts at, passes or ends at this station. */
  viaStationId?: string;
}

export interface WalkRecord {
  stationIds: [string, string];
  meters: number;
  /** The operator whose ticket holds across the walk, or the two whose transfer discount does. */
  throughFareOperatorIds?: string[];
}

/** Platforms that are a long walk from the other platforms of their station. */
export interface RemotePlatformRecord {
  stationId: string;
  /** A train uses these platforms if its line is in `lineIds` or its service is in `serviceIds`. */
  lineIds?: string[];
  serviceIds?: string[];
  meters: number;
  note: ContentText;
}
