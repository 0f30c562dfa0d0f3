export const STANDARD_GLOBAL_NAMES =
  `Array BigInt Boolean Date Infinity Intl JSON Map Math NaN Number
  Object RegExp Set String decodeURI decodeURIComponent encodeURI encodeURIComponent isFinite
  isNaN parseFloat parseInt undefined`.split(/\s+/);

/** Returns whether SQL can refer to the JavaScript global `name`, which is case-sensitive. */
export function isStandardGlobal(name: string): boolean {
  return STANDARD_GLOBAL_NAMES.includes(name);
}

export function getGlobal(name: string): unknown {
  return Reflect.get(globalThis, name);
}
