import { STANDARD_GLOBAL_NAMES } from './standardGlobals';

const SHADOWABLE_PROTOTYPES = [
  Object,
  Function,
  Error,
  RangeError,
  ReferenceError,
  SyntaxError,
  TypeError,
].map(constructor => constructor.prototype);

const TYPED_ARRAY_PROTOTYPE = Object.getPrototypeOf(Int32Array.prototype);

/** Returns values whose prototypes no global refers to, such as the array iterator prototype. */
function createHiddenIntrinsicSamples(): unknown[] {
  return [
    [].values(),
    new Map().values(),
    new Set().values(),
    ''[Symbol.iterator](),
    ''.matchAll(/./g),
    function* () {},
    async function () {},
    async function* () {},
  ];
}

/** Returns the objects reachable from `roots` through properties, accessors and prototypes. */
function collectReachableObjects(roots: unknown[]): Set<object> {
  const objects = new Set<object>();
  const addObject = (value: unknown) => {
    if (Object(value) === value) {
      objects.add(value as object);
    }
  };
  roots.forEach(addObject);
  // Iteration over a Set also visits the entries that are added meanwhile.
  for (const object of objects) {
    addObject(Object.getPrototypeOf(object));
    for (const key of Reflect.ownKeys(object)) {
      const descriptor = Object.getOwnPropertyDescriptor(object, key);
      addObject(descriptor?.value);
      addObject(descriptor?.get);
      addObject(descriptor?.set);
    }
  }
  return objects;
}

/**
 * Turns the writable properties of `prototype` into accessors. A frozen data property would also
 * forbid assignment on every inheriting object, as in `row.constructor = 1` or `error.name = 'X'`.
 */
function allowShadowing(prototype: object): void {
  for (const name of Object.getOwnPropertyNames(prototype)) {
    const descriptor = Object.getOwnPropertyDescriptor(prototype, name);
    if (descriptor?.writable) {
      Object.defineProperty(prototype, name, {
        get: () => descriptor.value,
        set(value: unknown) {
          Object.defineProperty(this, name, {
            value,
            writable: true,
            enumerable: true,
            configurable: true,
          });
        },
      });
    }
  }
}

function freezeByProperty(object: object): void {
  Object.preventExtensions(object);
  for (const key of Reflect.ownKeys(object)) {
    const { writable } = Object.getOwnPropertyDescriptor(object, key)!;
    Object.defineProperty(object, key, {
      configurable: false,
      ...(writable && { writable: false }),
    });
  }
}

/**
 * Has the effect of `Object.freeze`. After that call alone, V8 assumes that a prototype has read-only
 * elements, and assigning an element of an array or typed array takes up to 20 times as long.
 */
function freezeObject(object: object): void {
  if (object === Array.prototype) {
    // Resizing turns its elements into an empty dictionary, which `Object.freeze` leaves as it is.
    // `freezeByProperty` would disable V8's fast paths for `map`, `slice` and spread.
    Object.preventExtensions(object);
    Reflect.set(object, 'length', 1);
    Reflect.set(object, 'length', 0);
    Object.freeze(object);
  } else if (
    object === Object.prototype ||
    object === TYPED_ARRAY_PROTOTYPE ||
    Object.getPrototypeOf(object) === TYPED_ARRAY_PROTOTYPE
  ) {
    freezeByProperty(object);
  } else {
    Object.freeze(object);
  }
}

/** Freezes every built-in object, so that user code cannot change the engine's behaviour. */
export function freezeBuiltIns(): void {
  const builtIns = collectReachableObjects([
    ...STANDARD_GLOBAL_NAMES.map(name => Reflect.get(globalThis, name)),
    ...createHiddenIntrinsicSamples(),
  ]);
  SHADOWABLE_PROTOTYPES.forEach(allowShadowing);
  builtIns.forEach(freezeObject);
}
