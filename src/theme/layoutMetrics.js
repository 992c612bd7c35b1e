/** Breakpoints and proportions that the screens share with the first view in web/render. */
export const MIN_WIDE_LAYOUT_WIDTH = 1000;
export const MIN_WIDE_PRODUCT_WIDTH = 660;
export const MIN_CARD_WIDTH = 200;
export const MIN_COLUMN_COUNT = 2;
export const MAX_HERO_ASPECT_RATIO = 3.5;
export const CATEGORY_ASPECT_RATIO = 5 / 3;
export const GALLERY_HEIGHT_SHARE = 0.42;
export const SCENE_ASPECT_RATIO = 4 / 3;
export const SCENE_CELL_STYLE = { flexGrow: 1, width: 136, maxWidth: 184 };
