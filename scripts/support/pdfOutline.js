import { PDFHexString, PDFName } from '@cantoo/pdf-lib';

/** Registers `items` under `parentRef`, and returns the parent's entries for them. */
function addChildren(pdfDocument, parentRef, items) {
  const { context } = pdfDocument;
  const refs = items.map(() => context.nextRef());
  items.forEach((item, index) => {
    const dictionary = context.obj({
      Title: PDFHexString.fromText(item.title),
      Dest: [pdfDocument.getPage(item.pageNumber - 1).ref, 'Fit'],
      Parent: parentRef,
      Prev: refs[index - 1],
      Next: refs[index + 1],
      ...(item.items && addChildren(pdfDocument, refs[index], item.items)),
    });
    context.assign(refs[index], dictionary);
  });
  return { First: refs[0], Last: refs.at(-1), Count: refs.length };
}

/** Adds bookmarks { title, pageNumber, items }, for which pdf-lib has no call. */
export function addOutline(pdfDocument, items) {
  const { catalog, context } = pdfDocument;
  const rootRef = context.nextRef();
  const children = addChildren(pdfDocument, rootRef, items);
  context.assign(rootRef, context.obj({ Type: 'Outlines', ...children }));
  catalog.set(PDFName.of('Outlines'), rootRef);
}
