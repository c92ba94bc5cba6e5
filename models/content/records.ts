export type {
  Area,
  LineMode,
  LineRecord,
  Operator,
  RemotePlatformRecord,
  ServiceMode,
  StationRecord,
  StopRecord,
} from './schemas/network';
export type { Reservation, ServiceCalendar, ServiceKind, ServiceRecord } from './schemas/services';
