import { createTimeSlicer } from '../timeSlicing';

function flattenItems(items, depth) {
  return items.flatMap(item => [
    { item, depth },
    ...flattenItems(item.items, depth + 1),
  ]);
}

/** Returns the page number of a named or explicit destination. */
async function resolveDestination(pdfDocument, destination) {
  const [target] =
    typeof destination === 'string'
      ? await pdfDocument.getDestination(destination)
      : destination;
  const pageIndex = Number.isInteger(target)
    ? target
    : await pdfDocument.getPageIndex(target);
  return pageIndex + 1;
}

/** Returns the bookmarks that lead to a page, as { title, pageNumber, depth }. */
export async function readOutline(pdfDocument) {
  const yieldWhenDue = createTimeSlicer();
  const rootItems = (await pdfDocument.getOutline()) ?? [];
  const entries = [];
  for (const { item, depth } of flattenItems(rootItems, 0)) {
    await yieldWhenDue();
    const title = item.title.replace(/[\s\p{Cc}]+/gu, ' ').trim();
    // Web links and bookmarks to removed pages have no page number.
    const pageNumber = await resolveDestination(pdfDocument, item.dest).catch(
      () => null,
    );
    if (title && pageNumber >= 1 && pageNumber <= pdfDocument.numPages) {
      entries.push({ title, pageNumber, depth });
    }
  }
  return entries;
}
