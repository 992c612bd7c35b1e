import { Share } from 'react-native';

/** Opens the system's share sheet. */
export async function shareText(message) {
  await Share.share({ message });
  return { isCopied: false };
}
