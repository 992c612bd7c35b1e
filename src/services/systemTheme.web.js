/** Makes the browser's scrollbars, pickers and page background follow the app's theme. */
export function applySystemTheme(theme) {
  document.documentElement.style.colorScheme = theme.scheme;
  document.body.style.backgroundColor = theme.colors.background;
}
