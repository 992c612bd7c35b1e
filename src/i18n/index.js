/** The string table. Each area has one file; error texts are keyed by error code. */
import { account, accountErrors, contact, notifications, profile } from './account';
import {
  adminErrors,
  categoryAdmin,
  companyAdmin,
  editForm,
  imageAdmin,
  photoUpload,
  productAdmin,
  setupGuide,
  team,
} from './admin';
import { billImport, billImportErrors } from './billImport';
import { cart, cartErrors, checkout } from './cart';
import { catalog, compare, favorites, gallery, product } from './catalog';
import { common, commonErrors, tabs, time } from './common';
import { calendar, dashboard, inbox, offerEditor, staffRequest } from './dashboard';
import { home } from './home';
import { legal } from './legal';
import { reports } from './reports';
import { offer, offerDocument, requestErrors, requests } from './requests';
import { catalogImport, catalogImportErrors, catalogSheet, inboxExport } from './spreadsheets';
import { tableErrors } from './table';
import {
  colorFamilies,
  contactMethods,
  counts,
  finishes,
  origins,
  status,
  stoneTypes,
  units,
} from './vocabulary';
import { lossReasons, phoneRequest, workflowErrors } from './workflow';

export const strings = {
  account,
  billImport,
  calendar,
  cart,
  catalog,
  catalogImport,
  catalogSheet,
  categoryAdmin,
  checkout,
  colorFamilies,
  common,
  companyAdmin,
  compare,
  contact,
  contactMethods,
  counts,
  dashboard,
  editForm,
  favorites,
  finishes,
  gallery,
  home,
  imageAdmin,
  inbox,
  inboxExport,
  legal,
  lossReasons,
  notifications,
  offer,
  offerDocument,
  offerEditor,
  origins,
  phoneRequest,
  photoUpload,
  product,
  productAdmin,
  profile,
  reports,
  requests,
  setupGuide,
  staffRequest,
  status,
  stoneTypes,
  tabs,
  team,
  time,
  units,
  errors: {
    ...commonErrors,
    ...adminErrors,
    ...accountErrors,
    ...billImportErrors,
    ...cartErrors,
    ...tableErrors,
    ...catalogImportErrors,
    ...workflowErrors,
    ...requestErrors,
  },
};

/** Returns the code of `error` (an error or a code), or 'unknown' when it has no Arabic text. */
export function getErrorCode(error) {
  const code = typeof error === 'string' ? error : error.code;
  return Object.hasOwn(strings.errors, code) ? code : 'unknown';
}

/** Returns the Arabic text for an error code, or for an error with `code` and `details`. */
export function getErrorText(error) {
  const text = strings.errors[getErrorCode(error)];
  return typeof text === 'function' ? text(error.details ?? {}) : text;
}
