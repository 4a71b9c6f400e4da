import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFInvalidObject,
  PDFName,
  PDFStream,
  PDFString,
} from '@cantoo/pdf-lib';
import { v4 as createUuid } from 'uuid';
import { loadPdfjs } from '../libraries';

/** Returns pdf-lib's `permissions` for a pdf.js document, or null if it is not encrypted. */
export async function readPermissions(pdfjsDocument) {
  const allowedFlags = await pdfjsDocument.getPermissions();
  if (!allowedFlags) {
    return null;
  }
  const { PermissionFlag } = await loadPdfjs();
  const flags = new Set(allowedFlags);
  const printQuality = flags.has(PermissionFlag.PRINT_HIGH_QUALITY)
    ? 'highResolution'
    : 'lowResolution';
  return {
    printing: flags.has(PermissionFlag.PRINT) && printQuality,
    modifying: flags.has(PermissionFlag.MODIFY_CONTENTS),
    copying: flags.has(PermissionFlag.COPY),
    annotating: flags.has(PermissionFlag.MODIFY_ANNOTATIONS),
    fillingForms: flags.has(PermissionFlag.FILL_INTERACTIVE_FORMS),
    contentAccessibility: flags.has(PermissionFlag.COPY_FOR_ACCESSIBILITY),
    documentAssembly: flags.has(PermissionFlag.ASSEMBLE),
  };
}

/** Matches the old Encrypt dictionary, and cross-reference streams garbled by decryption. */
function isObsolete(object) {
  return (
    object instanceof PDFInvalidObject ||
    (object instanceof PDFDict &&
      object.get(PDFName.of('Filter')) === PDFName.of('Standard'))
  );
}

/** Returns `object` with every string in it encrypted; containers change in place. */
function encryptStrings(object, encryptBytes) {
  if (object instanceof PDFString || object instanceof PDFHexString) {
    return PDFHexString.fromBytes(encryptBytes(object.asBytes()));
  }
  if (object instanceof PDFStream) {
    encryptStrings(object.dict, encryptBytes);
  } else if (object instanceof PDFDict || object instanceof PDFArray) {
    const children = object instanceof PDFDict ? object : object.asArray();
    for (const [key, child] of children.entries()) {
      object.set(key, encryptStrings(child, encryptBytes));
    }
  }
  return object;
}

/**
 * Encrypts a decrypted document again, so that the copy opens without a password
 * and keeps the original's `permissions`. Nothing may be added afterwards.
 */
export async function restoreEncryption(
  pdfDocument,
  permissions,
  yieldWhenDue,
) {
  const { catalog, context } = pdfDocument;
  const objects = context.enumerateIndirectObjects();
  // pdf-lib refuses to encrypt a file whose XMP metadata claims PDF/A, and it
  // garbles metadata that the original left unencrypted.
  catalog.delete(PDFName.of('Metadata'));
  pdfDocument.encrypt({
    algorithm: 'AES-128',
    ownerPassword: createUuid(),
    permissions,
  });
  // pdf-lib encrypts only streams, but readers also decrypt every string.
  for (const [ref, object] of objects) {
    if (isObsolete(object)) {
      context.delete(ref);
    } else {
      encryptStrings(object, bytes =>
        context.security.getEncryptFn(
          ref.objectNumber,
          ref.generationNumber,
        )(bytes),
      );
    }
    await yieldWhenDue();
  }
}
