import lineFiles from '@/assets/content/lines';
import operatorFile from '@/assets/content/operators.json';
import stationFiles from '@/assets/content/stations';
import transferFile from '@/assets/content/transfers.json';
import type {
  LineRecord,
  Operator,
  PrefectureRecord,
  RemotePlatformRecord,
  WalkRecord,
} from '@/models/content/schemas/network';

export const operatorRecords = operatorFile as readonly Operator[];
export const prefectureRecords = stationFiles as readonly PrefectureRecord[];
export const lineRecords = lineFiles as readonly LineRecord[];
export const walkRecords = transferFile.walks as WalkRecord[];
export const remotePlatformRecords: readonly RemotePlatformRecord[] = transferFile.remotePlatforms;
