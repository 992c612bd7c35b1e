/** Pictograms of the uses in the style of Ionicons' outlines, which have no stairs, tiles or bath. */
export const STONE_USE_PATHS = {
  floor: 'M6.5 6h11L22 19H2L6.5 6ZM5.2 9.7h13.6M3.7 14h16.6M10.2 6 8.7 19M13.8 6l1.5 13',
  stairs: 'M3 20V5h4.5v3.75H12v3.75h4.5v3.75H21V20H3Z',
  kitchen:
    'M2 12h20M3.5 12v8.5h17V12M12 12v8.5M9.5 15v2M14.5 15v2M18 12V6a2.25 2.25 0 0 0-4.5 0v1M5 12V8.5h5V12M7.5 8.5V7',
  bathroom:
    'M2 12.5h20M3.5 12.5V15a4 4 0 0 0 4 4h9a4 4 0 0 0 4-4v-2.5M7 19l-1 2M17 19l1 2M18.5 12.5V5.5a2.25 2.25 0 0 0-4.5 0V7M12 7h4',
  facade:
    'M2.5 21h19M5 21V4h14v17M3.5 4h17M9.75 21v-3a2.25 2.25 0 0 1 4.5 0v3M8.5 7.5V9M12 7.5V9M15.5 7.5V9M8.5 11.5V13M12 11.5V13M15.5 11.5V13',
  outdoor:
    'M2.5 21h19M15.5 21v-9.5M15.5 3.5c2.5 2 5 5.5 5 9a5 4.5 0 0 1-10 0c0-3.5 2.5-7 5-9ZM3 6.5a2.5 2.5 0 1 0 5 0 2.5 2.5 0 0 0-5 0ZM6.5 21v-3.5M6.5 21l-2.5-2.5M6.5 21 9 18.5',
};

export const createUseIconProps = (size, stroke) => ({
  width: size,
  height: size,
  viewBox: '0 0 24 24',
  fill: 'none',
  stroke,
  strokeWidth: 1.4,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
  'aria-hidden': true,
});
