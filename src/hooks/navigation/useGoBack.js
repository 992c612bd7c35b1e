import { useNavigation, useRouter } from 'expo-router';

/** A screen opened by a link has no history, so going back from it opens `fallbackHref`. */
export function useGoBack(fallbackHref = '/') {
  const router = useRouter();
  const navigation = useNavigation();
  return function goBack() {
    // A second tap, or a save that completes after the user left, must not close another screen.
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace(fallbackHref);
  };
}
