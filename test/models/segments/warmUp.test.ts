const query = {
  fromStationId: 'asakusa',
  toStationId: 'namba',
  date: '2027-03-05',
  seat: 'reserved',
  traveller: 'adult',
};

function askFreshModules({ isWarmedUp }) {
  jest.resetModules();
  const { findSegments, warmUp } = jest.requireActual('@/models/segments');
  if (isWarmedUp) Array.from(warmUp());
  return findSegments(query).choices.map(({ segment, tags }) => [segment.id, segment.totalYen, tags]);
}

test('warming up does not change a later answer', () => {
  expect(askFreshModules({ isWarmedUp: true })).toEqual(askFreshModules({ isWarmedUp: false }));
});
