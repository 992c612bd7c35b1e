/** Lookup tables between 8-bit sRGB and linear light in [0, 1]. */
const MAX_LINEAR_INDEX = 2 ** 14 - 1;

export const LINEAR_BY_SRGB = Float32Array.from({ length: 256 }, (_, byte) => {
  const value = byte / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
});

const SRGB_BY_LINEAR = Uint8ClampedArray.from({ length: MAX_LINEAR_INDEX + 1 }, (_, index) => {
  const value = index / MAX_LINEAR_INDEX;
  return 255 * (value <= 0.0031308 ? value * 12.92 : 1.055 * value ** (1 / 2.4) - 0.055);
});

export function encodeSrgb(linearValue) {
  const index = (linearValue * MAX_LINEAR_INDEX + 0.5) | 0;
  if (index < 0) return 0;
  return index > MAX_LINEAR_INDEX ? 255 : SRGB_BY_LINEAR[index];
}
