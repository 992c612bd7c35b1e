const baseTitle = document.title;

/** Prefixes the browser tab's title with `count`, or restores the title when it is 0. */
export function setTabTitleCount(count) {
  document.title = count > 0 ? `(${count}) ${baseTitle}` : baseTitle;
}
