import { useLocalSearchParams, useRouter } from 'expo-router';

import { useAccount } from '../../context/AccountContext';
import { parseReturnPath } from '../../utils/appPaths';

/** Carries the route's `returnTo` among the sign-in screens. `exitPath` is where they lead. */
export function useAuthNavigation() {
  const router = useRouter();
  const { isStaff } = useAccount();
  const returnTo = parseReturnPath(useLocalSearchParams().returnTo);
  return {
    exitPath: returnTo ?? (isStaff ? '/admin' : '/'),
    switchScreen: (pathname) => router.replace({ pathname, params: returnTo && { returnTo } }),
  };
}
