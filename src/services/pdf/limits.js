export const MAX_PDF_BYTE_LENGTH = 250 * 1024 * 1024;

export const MAX_PAGE_COUNT = 5000;
