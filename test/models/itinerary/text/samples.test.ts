import { findPlace, getStation } from '@/models/content';
import { getDistanceKm } from '@/utils/distance';

import chinese from './fixtures/chinese.json';
import english from './fixtures/english.json';
import japanese from './fixtures/japanese.json';
import korean from './fixtures/korean.json';
import { getChoiceId, parse } from './parsing';

// The samples are model-written and model-labelled. A visit is "day id", with * for any day of its stay.
// `allowedIds` are transfers and options, which may or may not become stops.

/** A label names a town, and stands for the sights and stations around it. */
const TOLERANCE_KM = 25;

const getPosition = (id) => findPlace(id) ?? getStation(id);
const isNear = ({ choice }, id) => getDistanceKm(getPosition(getChoiceId(choice)), getPosition(id)) <= TOLERANCE_KM;

const samples = [...english, ...chinese, ...korean, ...japanese];

test.each(samples.map((sample) => [sample.lines[0], sample]))('reads the sample "%s"', (_title, sample) => {
  const { stops, startDate } = parse(sample.lines.join('\n'));
  const visits = sample.visits.split(', ').map((visit) => visit.split(' '));
  const knownIds = [...visits.map(([, id]) => id), ...sample.allowedIds];

  expect({
    startDate: startDate.date ?? null,
    missed: visits.filter(
      ([day, id]) => !stops.some((stop) => isNear(stop, id) && (day === '*' || stop.day === Number(day))),
    ),
    invented: stops.filter((stop) => !knownIds.some((id) => isNear(stop, id))),
  }).toEqual({ startDate: sample.startDate, missed: [], invented: [] });
});
