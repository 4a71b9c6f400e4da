/** Returns the page number that `text` names, or null unless it is from 1 to `pageCount`. */
export function parsePageNumber(text, pageCount) {
  const pageNumber = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return pageNumber >= 1 && pageNumber <= pageCount ? pageNumber : null;
}
