import type { BilingualName } from './i18n';

/** What the kit's phrases can say about the traveller's own ride. Each field fills the slot of the same name. */
export interface RideContext {
  train?: BilingualName;
  from?: BilingualName;
  to?: BilingualName;
  /** The departure time, such as "14:03". */
  time?: string;
  car?: string;
  seat?: string;
}

type RouteParams = Partial<Record<string, string | string[]>>;

/** Encodes `ride` as the parameters of a route under /help. */
export function buildRideParams({ train, from, to, time, car, seat }: RideContext): Record<string, string> {
  const params = {
    trainEn: train?.nameEn,
    trainJa: train?.nameJa,
    fromEn: from?.nameEn,
    fromJa: from?.nameJa,
    toEn: to?.nameEn,
    toJa: to?.nameJa,
    time,
    car,
    seat,
  };
  return Object.fromEntries(Object.entries(params).flatMap(([key, value]) => (value ? [[key, value]] : [])));
}

/** Decodes `buildRideParams`. A repeated or blank parameter is ignored, and a name without Japanese is used as it is. */
export function parseRideParams(params: RouteParams): RideContext {
  function readText(key: string): string | undefined {
    const value = params[key];
    return typeof value === 'string' && value.trim() !== '' ? value : undefined;
  }
  function readName(prefix: string): BilingualName | undefined {
    const nameEn = readText(`${prefix}En`);
    return nameEn === undefined ? undefined : { nameEn, nameJa: readText(`${prefix}Ja`) ?? nameEn };
  }
  return {
    train: readName('train'),
    from: readName('from'),
    to: readName('to'),
    time: readText('time'),
    car: readText('car'),
    seat: readText('seat'),
  };
}
