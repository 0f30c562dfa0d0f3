/** The globals that exist in a job. Every supported web view and the server's V8 have all of them. */
export const STANDARD_GLOBAL_NAMES = `
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean DataView Date Error
  EvalError Float32Array Float64Array Function Int16Array Int32Array Int8Array Intl JSON Map Math
  Number Object Promise Proxy RangeError ReferenceError Reflect RegExp Set String Symbol SyntaxError
  TypeError URIError Uint16Array Uint32Array Uint8Array Uint8ClampedArray WeakMap WeakSet decodeURI
  decodeURIComponent encodeURI encodeURIComponent escape isFinite isNaN parseFloat parseInt unescape
`
  .trim()
  .split(/\s+/);

/** Deletes all other globals, including those that the global object inherits, such as `fetch`. */
export function removeNonStandardGlobals(): void {
  const retainedNames = new Set([...STANDARD_GLOBAL_NAMES, 'globalThis']);
  for (
    let holder: object = globalThis;
    holder !== Object.prototype;
    holder = Object.getPrototypeOf(holder)
  ) {
    for (const name of Object.getOwnPropertyNames(holder)) {
      if (!retainedNames.has(name)) {
        Reflect.deleteProperty(holder, name);
      }
    }
  }
}
