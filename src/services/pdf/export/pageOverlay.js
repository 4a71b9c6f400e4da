import {
  mergeUint8Arrays,
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
} from '@cantoo/pdf-lib';
import { getBottom, getRight } from '../../../ink/geometry';
import { transformBox } from '../matrix';
import { formatColor, formatTransform, toUnits } from './contentOperators';
import { typesetText } from './typesetText';

/** Real files leave up to a few `q` operators open, each of which takes one `Q`. */
const STATE_GUARD_DEPTH = 8;

/** Keeps our resource names apart from the page's own. */
const RESOURCE_PREFIX = 'Quillback';

function cloneDictionary(context, dictionaryOrRef) {
  const dictionary = context.lookup(dictionaryOrRef);
  return dictionary instanceof PDFDict ? dictionary.clone() : context.obj({});
}

/** Returns the items of an entry that is an array, a single object or missing. */
function listEntryItems(pageNode, key) {
  const value = pageNode.lookup(key);
  if (value instanceof PDFArray) {
    return value.asArray();
  }
  return value ? [pageNode.get(key)] : [];
}

/**
 * Collects drawing for the page dictionary `pageNode`, which `commit` adds as
 * one content stream. `matrix` maps displayed page points to user space. Arrays
 * and dictionaries are copied before a change, since pages may share them.
 */
export function createPageOverlay(pageNode, matrix) {
  const { context } = pageNode;
  const encoder = new TextEncoder();
  const chunks = [];
  const addedResources = new Map();

  function addOperators(operators) {
    chunks.push(encoder.encode(operators));
  }

  function addResource(category, name, dictionary) {
    addedResources.set(RESOURCE_PREFIX + name, { category, dictionary });
    return `/${RESOURCE_PREFIX}${name}`;
  }

  function addBlendedOperators(operators, { opacity, blendMode = 'Normal' }) {
    const state = { BM: blendMode, ca: opacity, CA: opacity };
    const name = addResource('ExtGState', blendMode + opacity, state);
    addOperators(`q ${name} gs\n${operators}Q\n`);
  }

  /** `y` is the baseline. */
  function addText(text, { x, y, fontSize, color }) {
    let operators = `BT ${formatColor(color)} rg\n`;
    let glyphX = x;
    for (const { font, code, widthEm } of typesetText(text)) {
      const name = addResource('Font', font.name, font.dictionary);
      const textMatrix = `1 0 0 -1 ${toUnits(glyphX)} ${toUnits(y)}`;
      operators += `${name} ${toUnits(fontSize)} Tf ${textMatrix} Tm ${code} Tj\n`;
      glyphX += widthEm * fontSize;
    }
    addOperators(`${operators}ET\n`);
  }

  function addAnnotation(displayedBox, entries) {
    const box = transformBox(matrix, displayedBox);
    const annotation = context.obj({
      Type: 'Annot',
      Rect: [box.x, box.y, getRight(box), getBottom(box)],
      ...entries,
    });
    const annotations = listEntryItems(pageNode, PDFName.Annots);
    pageNode.set(
      PDFName.Annots,
      context.obj([...annotations, context.register(annotation)]),
    );
  }

  function addComment(box, text) {
    addAnnotation(box, {
      Subtype: 'Text',
      Name: 'Comment',
      Contents: PDFHexString.fromText(text),
    });
  }

  function addPageLink(box, targetPageRef) {
    addAnnotation(box, {
      Subtype: 'Link',
      Border: [0, 0, 0],
      Dest: [targetPageRef, 'Fit'],
    });
  }

  function commitResources() {
    const resources = cloneDictionary(
      context,
      pageNode.getInheritableAttribute(PDFName.Resources),
    );
    for (const [name, { category, dictionary }] of addedResources) {
      const entries = cloneDictionary(
        context,
        resources.get(PDFName.of(category)),
      );
      entries.set(PDFName.of(name), context.register(context.obj(dictionary)));
      resources.set(PDFName.of(category), entries);
    }
    pageNode.set(PDFName.Resources, resources);
  }

  function commit() {
    commitResources();
    const contents = [
      context.register(context.stream('q\n'.repeat(STATE_GUARD_DEPTH))),
      ...listEntryItems(pageNode, PDFName.Contents),
      context.register(context.stream(mergeUint8Arrays(chunks))),
    ];
    pageNode.set(PDFName.Contents, context.obj(contents));
  }

  addOperators(
    `\n${'Q\n'.repeat(STATE_GUARD_DEPTH)}${formatTransform(matrix)}`,
  );
  return {
    addOperators,
    addBlendedOperators,
    addText,
    addComment,
    addPageLink,
    commit,
  };
}
