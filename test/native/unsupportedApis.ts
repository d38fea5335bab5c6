/**
 * APIs that work in Jest or the preview, but that a phone is not guaranteed to have. The app's type
 * check includes this file, and fails if a setting or a dependency's types start to declare one.
 */
export const unsupportedApis = [
  // @ts-expect-error: DOM
  document,
  // @ts-expect-error: DOM
  localStorage,
  // @ts-expect-error: DOM
  DOMException,
  // @ts-expect-error: Node.js
  Buffer,
  // @ts-expect-error: Web Crypto
  crypto.randomUUID,
  // @ts-expect-error: HTML standard
  structuredClone,
  // @ts-expect-error: Encoding standard
  TextDecoder,
  // @ts-expect-error: absent from the AbortSignal polyfill
  AbortSignal.timeout,
  // @ts-expect-error: absent from the AbortSignal polyfill
  AbortSignal.prototype.throwIfAborted,
  // @ts-expect-error: absent from the fetch polyfill
  Response.prototype.body,
  // @ts-expect-error: ES2023
  Array.prototype.toSorted,
  // @ts-expect-error: ES2024
  Object.groupBy,
];
