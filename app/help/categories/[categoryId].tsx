import { useLocalSearchParams } from 'expo-router';

import { createLazyScreen } from '@/components/navigation/createLazyScreen';

const CategoryScreen = createLazyScreen('CategoryScreen');

export default function CategoryRoute() {
  const { categoryId } = useLocalSearchParams<{ categoryId: string }>();
  return <CategoryScreen categoryId={categoryId} />;
}
