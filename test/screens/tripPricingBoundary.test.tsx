import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { TripPricingBoundary } from '@/components/trips/TripPricingBoundary';
import { buildTrip } from '@/test/support/savedData';

function TripPrice({ trip }) {
  if (trip.startDate < '2020') throw new RangeError('No price');
  return <Text>¥50,000</Text>;
}

function renderPrice(trip) {
  return (
    <TripPricingBoundary trip={trip}>
      <TripPrice trip={trip} />
    </TripPricingBoundary>
  );
}

// React logs each error that a boundary catches.
beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));

test('a trip whose pricing throws shows a notice', () => {
  render(renderPrice(buildTrip({ startDate: '2017-02-05' })));
  expect(screen.getByText('This trip could not be priced')).toBeOnTheScreen();
});

test('it is priced again after an edit', () => {
  render(renderPrice(buildTrip({ startDate: '2017-02-05' })));
  screen.rerender(renderPrice(buildTrip()));
  expect(screen.getByText('¥50,000')).toBeOnTheScreen();
});
