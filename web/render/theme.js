/** The app's tokens for HTML. Each color, tone and shadow is a CSS variable that follows the scheme. */
import { DARK_THEME, LIGHT_THEME } from '../../src/theme/tokens';

const SCHEME_GROUPS = ['colors', 'tones', 'shadows'];

const createVariableReferences = (group) =>
  Object.fromEntries(
    Object.keys(LIGHT_THEME[group]).map((name) => [name, `var(--${group}-${name})`]),
  );

export const [colors, tones, shadows] = SCHEME_GROUPS.map(createVariableReferences);
export const { fonts, maxWidths, radii, sizes, spacing, typography } = LIGHT_THEME;

const declareVariables = (theme) =>
  SCHEME_GROUPS.flatMap((group) =>
    Object.entries(theme[group]).map(([name, value]) => `--${group}-${name}:${value}`),
  )
    .concat(`color-scheme:${theme.scheme}`)
    .join(';');

export const SCHEME_RULES = `
#first-view{${declareVariables(LIGHT_THEME)}}
#first-view[data-theme=dark]{${declareVariables(DARK_THEME)}}
@media (prefers-color-scheme:dark){#first-view:not([data-theme=light]){${declareVariables(DARK_THEME)}}}`;
