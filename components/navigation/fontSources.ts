import { FONT_FAMILIES } from '@/constants/typography';

export const LATIN_FONT_SOURCES = {
  [FONT_FAMILIES.latin.regular]: require('@/assets/fonts/FiraSans-Regular.ttf'),
  [FONT_FAMILIES.latin.bold]: require('@/assets/fonts/FiraSans-SemiBold.ttf'),
};

export const FONT_SOURCES = {
  ...LATIN_FONT_SOURCES,
  [FONT_FAMILIES.japanese]: require('@/assets/fonts/NotoSansJP-Medium.ttf'),
};
