/** A phone has no tab title; push notifications serve the same purpose there. */
export function setTabTitleCount() {}
