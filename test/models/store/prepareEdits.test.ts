import { checkLimits } from '@/models/store/checkLimits';
import { prepareEdits } from '@/models/store/prepareEdits';
import { serializeSavedData } from '@/models/store/savedDataFormat';
import { buildOwnFareLeg, buildSavedData, buildTrip } from '@/test/support/savedData';
import { runTask } from '@/utils/task';

test('after prepareEdits, checking the limits and saving read no leg again', () => {
  const getNote = jest.fn(() => 'Window seat');
  const leg = Object.defineProperty(buildOwnFareLeg(), 'note', { get: getNote, enumerable: true });
  const savedData = { ...buildSavedData({ trips: [buildTrip()] }), legsByTripId: { 'trip-1': [leg] } };
  runTask(prepareEdits(savedData));
  getNote.mockClear();

  expect(checkLimits(savedData, [])).toBeNull();
  expect(serializeSavedData(savedData)).toContain('Window seat');
  expect(getNote).not.toHaveBeenCalled();
});
