import { useRouter } from 'expo-router';

/** Returns a function that pops the current screen or, when a link opened it directly, shows the Trips list. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
