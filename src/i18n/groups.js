/** Each export of these files is a group of `strings`. */
export * from './account';
export * from './admin';
export * from './billImport';
export * from './cart';
export * from './catalog';
export * from './common';
export * from './dashboard';
export * from './home';
export * from './legal';
export * from './lines';
export * from './reports';
export * from './requests';
export * from './spreadsheets';
export * from './table';
export * from './vocabulary';
export * from './workflow';
