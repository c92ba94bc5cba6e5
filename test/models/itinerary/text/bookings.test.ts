import { parse } from './parsing';

test.each([
  [
    'above its dates',
    (hotel, checkIn, checkOut) => `${hotel}\nCheck-in: ${checkIn} (from 15:00)\nCheck-out: ${checkOut}`,
  ],
  ['beside its dates', (hotel, checkIn, checkOut) => `${hotel}, check in on ${checkIn}, check out on ${checkOut}`],
  [
    'below its dates',
    (hotel, checkIn, checkOut) => `Check-in\n${checkIn}\n3:00 PM\nCheckout\n${checkOut}\nAddress\n${hotel}`,
  ],
  ['in Chinese', (hotel, checkIn, checkOut) => `酒店：${hotel}\n入住日期：${checkIn} 离店日期：${checkOut}`],
  ['in Korean', (hotel, checkIn, checkOut) => `${hotel}\n체크인: ${checkIn}\n체크아웃: ${checkOut}`],
  ['in Japanese', (hotel, checkIn, checkOut) => `${hotel}\nチェックイン：${checkIn}\nチェックアウト：${checkOut}`],
])('reads confirmations with the hotel %s', (_name, formatBooking) => {
  const { stops, startDate } = parse(
    [
      formatBooking('Hotel Nikko Osaka', '2027-04-16', '2027-04-18'),
      formatBooking('Yoshiike Ryokan, Hakone, Kanagawa', '2027-04-13', '2027-04-16'),
    ].join('\n\n'),
  );
  expect(startDate.date).toBe('2027-04-13');
  expect(stops).toMatchObject([
    { choice: { placeId: 'hakone' }, day: 1, nights: 3 },
    { choice: { placeId: 'osaka' }, day: 4, nights: 2 },
  ]);
});
