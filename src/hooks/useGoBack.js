import { useRouter } from 'expo-router';

/** A screen opened by a link has no history, so going back from it opens `fallbackHref`. */
export function useGoBack(fallbackHref = '/') {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(fallbackHref));
}
