// Built-ins that pdfjs-dist requires and that Hermes or Node 20 lacks.
// Import this module before pdfjs-dist.

// Must be the first core-js import. Otherwise Metro's inline requires load it
// after core-js wraps Function.prototype.toString, which then recurses forever.
import 'core-js/internals/inspect-source';
// Do not use core-js/stable/*: on Hermes it also replaces Promise and URL.
import 'core-js/modules/es.array.to-sorted';
import 'core-js/modules/es.iterator.constructor';
import 'core-js/modules/es.iterator.filter';
import 'core-js/modules/es.iterator.find';
import 'core-js/modules/es.iterator.some';
import 'core-js/modules/es.iterator.to-array';
import 'core-js/modules/es.map.get-or-insert';
import 'core-js/modules/es.map.get-or-insert-computed';
import 'core-js/modules/es.math.sum-precise';
import 'core-js/modules/es.promise.try';
import 'core-js/modules/es.promise.with-resolvers';
import 'core-js/modules/es.uint8-array.to-hex';
import 'core-js/modules/es.weak-map.get-or-insert-computed';
import 'core-js/modules/web.url.parse';
import DOMMatrix from '@thednp/dommatrix';
import { copy } from 'fast-copy';
import { ReadableStream } from 'web-streams-polyfill';

globalThis.DOMMatrix ??= DOMMatrix;
globalThis.ReadableStream ??= ReadableStream;
// A deep copy that ignores `transfer` and keeps prototypes. pdfjs-dist clones
// every text item, and conforming polyfills add about 50% to the time per page.
globalThis.structuredClone ??= value => copy(value);
