import { useRouter } from 'expo-router';

/** `navigate`, unlike `push`, opens one screen when a card is tapped twice. */
export function useOpenProduct() {
  const router = useRouter();
  return ({ id }) => router.navigate({ pathname: '/product/[id]', params: { id } });
}
