/** Limits of the files that a request carries. */
export const MEGABYTE = 1024 * 1024;
export const MAX_ATTACHMENT_COUNT = 5;
export const MAX_ATTACHMENT_BYTE_COUNT = 10 * MEGABYTE;
/** 124 dpi across an A1 sheet, at which a plan's dimension figures stay legible. */
export const MAX_ATTACHMENT_PHOTO_EDGE = 4096;
export const UNSENT_ATTACHMENT_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;
