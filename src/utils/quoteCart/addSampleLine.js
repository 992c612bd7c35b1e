import { addCartItem, createLine, SAMPLE_LINE_VALUES } from '@marmar/domain';

export const addSampleLine = (lines, product) =>
  addCartItem(lines, createLine(product, SAMPLE_LINE_VALUES));
