/** The inbox entries of a burst of guest requests. */
import { groupByKey } from './groupByKey';

export const isFlaggedEntry = ({ isInBurst, isUnhandled }) => Boolean(isInBurst && isUnhandled);

const getContentKey = ({ stones, attachmentCount, neededByDate, projectName }) =>
  [stones?.productId, stones?.areaM2, attachmentCount, neededByDate, Boolean(projectName)].join();

/**
 * A script repeats its content, so this lists the flagged entries whose content no other one has.
 * It lists none when they are half of the flagged entries or more.
 */
export function listBurstOutliers(entries) {
  const flaggedEntries = entries.filter(isFlaggedEntry);
  const groups = [...groupByKey(flaggedEntries, getContentKey).values()];
  const outliers = groups.filter((group) => group.length === 1).flat();
  return outliers.length * 2 < flaggedEntries.length ? outliers : [];
}
