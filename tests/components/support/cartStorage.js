import { createLine } from '@marmar/domain';

import sampleCatalog from '../../../dev/sample-catalog/catalog.json';
import { createMemoryStorage } from '../../support/createMemoryStorage';
import { buildQuoteCartEntry } from '../../support/quoteCartEntry';

export const CART_LINES = sampleCatalog.products
  .slice(0, 3)
  .map((product) => createLine(product, { unit: 'm2', quantity: 20 }));

export const createCartStorage = (lines = CART_LINES) =>
  createMemoryStorage(new Map([buildQuoteCartEntry(lines)]));
