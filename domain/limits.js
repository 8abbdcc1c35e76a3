const MEGABYTE = 1024 * 1024;

export const MAX_DIGITS = 15;
export const QUANTITY_DECIMALS = 3;
export const MAX_PAGE_SIZE = 200;
export const MAX_BODY_BYTES = MEGABYTE;
export const MAX_DOCUMENT_BYTES = 20 * MEGABYTE;
export const MAX_FEED_BYTES = 50 * MEGABYTE;
export const MAX_UNREAD_COUNT = 100;
export const PASSCODE_DIGITS = 8;

export const inMegabytes = (bytes) => bytes / MEGABYTE;
