/** What the start screens render from the deferred chunk. These must work without the back end. */
export { AddToQuoteSheet } from './cart/AddToQuoteSheet';
export { FilterSheet } from './catalog/FilterSheet';
export { ProductPickerSheet } from './catalog/ProductPickerSheet';
export { SortSheet } from './catalog/SortSheet';
export { FullScreenGallery } from './gallery/FullScreenGallery';
export { SwipeablePages } from './gallery/SwipeablePages';
export { PreviewViewer } from './previews/PreviewViewer';
