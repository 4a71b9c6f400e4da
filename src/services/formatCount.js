/** Returns "1 page" or "1,200 pages". `noun` must have a regular plural. */
export function formatCount(count, noun) {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}
