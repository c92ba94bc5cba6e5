import { josa } from 'es-hangul';

/** How a translation writes a particle after a placeholder, and es-hangul's name for it. */
const PARTICLES = {
  '을(를)': '을/를',
  '이(가)': '이/가',
  '은(는)': '은/는',
  '과(와)': '와/과',
  '(으)로': '으로/로',
} as const;

/** A syllable or digit, any parenthesis or closing quotation mark after it, and the particle. */
const PARTICLE_PATTERN = /([가-힣\d])( ?\([^()]*\)|[”’])?(을\(를\)|이\(가\)|은\(는\)|과\(와\)|\(으\)로)/g;

const DIGIT_READINGS = '영일이삼사오육칠팔구';

/** Selects each particle's form by the sound before it. After Latin letters, whose sound is unknown, both forms stay. */
export function resolveParticles(text: string): string {
  return text.replace(PARTICLE_PATTERN, (_, ending: string, aside = '', particle: keyof typeof PARTICLES) => {
    const syllable = DIGIT_READINGS[Number(ending)] ?? ending;
    return ending + aside + josa.pick(syllable, PARTICLES[particle]);
  });
}
