import { parseTypedTime } from '@/utils/typedTime';

test.each([
  '14:03',
  '1403',
  '14.03',
  '14h03',
  ' 14 03 ',
  '2:03 PM',
  '2.03 p.m.',
  '１４：０３',
  '14時3分',
  '下午2点03分',
  '오후 2시 3분',
])('%s is 14:03', (text) => {
  expect(parseTypedTime(text)).toBe('14:03');
});

test.each([
  ['905', '09:05'],
  ['9', '09:00'],
  ['14', '14:00'],
  ['12:10 am', '00:10'],
  ['12:10 pm', '12:10'],
])('%s is %s', (text, time) => {
  expect(parseTypedTime(text)).toBe(time);
});

test.each(['', 'noon', '24:00', '9:60', '9:5', '14:03 am', '12345'])('"%s" is not a time', (text) => {
  expect(parseTypedTime(text)).toBeNull();
});
