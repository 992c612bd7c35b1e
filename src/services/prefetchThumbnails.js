/** Fills the image cache for offline use: one thumbnail at a time, and only while the app is idle. */
import NetInfo from '@react-native-community/netinfo';
import { Image } from 'expo-image';

import { waitUntilIdle } from '../utils/appActivity';

const MAX_THUMBNAIL_COUNT = 60;
const MAX_METERED_THUMBNAIL_COUNT = 20;

/**
 * Requests `urls` in order until `signal` aborts or `requestedUrls`, which the caller keeps for the
 * whole launch, reaches the budget. A cached thumbnail is not downloaded again.
 */
export async function prefetchThumbnails(urls, { requestedUrls, signal }) {
  for (const url of urls) {
    if (requestedUrls.has(url)) continue;
    await waitUntilIdle();
    const { details } = await NetInfo.fetch();
    const maxCount = details?.isConnectionExpensive
      ? MAX_METERED_THUMBNAIL_COUNT
      : MAX_THUMBNAIL_COUNT;
    if (signal.aborted || requestedUrls.size >= maxCount) return;
    requestedUrls.add(url);
    const isCached = await Image.prefetch(url, 'disk');
    // A download that lost its connection is repeated by the next run.
    if (!isCached && signal.aborted) requestedUrls.delete(url);
  }
}
