import holidayFile from '@/assets/content/calendars/public-holidays.json';
import seasonFiles from '@/assets/content/calendars/seasons';
import type { CalendarRecord, HolidayCalendar } from '@/models/content/schemas/calendars';

export const holidayCalendar = holidayFile as unknown as HolidayCalendar;
export const seasonCalendars = seasonFiles as readonly CalendarRecord[];
