import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Scale from 'lucide-react-native/icons/scale';

import type { Tone } from '@/constants/theme';
import type { Outcome } from '@/models/trips/verdict/types';

export const OUTCOME_STYLES: Record<Outcome, { tone: Tone; icon: LucideIcon }> = {
  buy: { tone: 'positive', icon: CircleCheck },
  close: { tone: 'caution', icon: Scale },
  dont_buy: { tone: 'negative', icon: CircleX },
};
