import { resolveParticles } from '@/utils/koreanParticles';

test.each([
  ['도쿄을(를)', '도쿄를'],
  ['신칸센을(를)', '신칸센을'],
  ['노조미이(가)', '노조미가'],
  ['500엔은(는)', '500엔은'],
  ['교토과(와) 덴진과(와)', '교토와 덴진과'],
  ['오사카(으)로', '오사카로'],
  ['나리타 공항(으)로', '나리타 공항으로'],
  ['제1터미널(으)로', '제1터미널로'],
])('%s becomes %s', (text, expectedText) => {
  expect(resolveParticles(text)).toBe(expectedText);
});

test('a digit counts as its Korean reading', () => {
  expect(resolveParticles('206을(를) 205을(를)')).toBe('206을 205를');
});

test('a closing quotation mark or a parenthesis is skipped', () => {
  expect(resolveParticles('“봄”을(를) 승차권(도쿄)을(를)')).toBe('“봄”을 승차권(도쿄)을');
});

test('both forms stay after Latin letters', () => {
  expect(resolveParticles('Spring을(를)')).toBe('Spring을(를)');
});
