import { useLocalSearchParams } from 'expo-router';

import { CategoryScreen } from '@/components/survival/lazyScreens';

export default function CategoryRoute() {
  const { categoryId } = useLocalSearchParams<{ categoryId: string }>();
  return <CategoryScreen categoryId={categoryId} />;
}
