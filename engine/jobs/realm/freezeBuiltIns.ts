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

/**
 * Freezes the two prototypes of an array in steps. After `Object.freeze` alone, V8 assumes that they
 * have read-only elements, and assigning to a new index of any array takes 20 times as long.
 */
function freezeArrayPrototypeChain(): void {
  // Resizing turns its elements into an empty dictionary, which `Object.freeze` leaves as it is.
  // Redefining its properties instead would disable V8's fast paths for `map`, `slice` and spread.
  Object.preventExtensions(Array.prototype);
  Reflect.set(Array.prototype, 'length', 1);
  Reflect.set(Array.prototype, 'length', 0);
  Object.freeze(Array.prototype);

  // After `allowShadowing` it has only accessors, which have no `writable` attribute.
  Object.preventExtensions(Object.prototype);
  for (const key of Reflect.ownKeys(Object.prototype)) {
    Reflect.defineProperty(Object.prototype, key, { configurable: false });
  }
}

/** Freezes every built-in object, so that user code cannot change the engine's behaviour. */
export function freezeBuiltIns(): void {
  const builtIns = collectReachableObjects([
    ...STANDARD_GLOBAL_NAMES.map(name => Reflect.get(globalThis, name)),
    ...createHiddenIntrinsicSamples(),
  ]);
  SHADOWABLE_PROTOTYPES.forEach(allowShadowing);
  freezeArrayPrototypeChain();
  builtIns.delete(Object.prototype);
  builtIns.forEach(builtIn => Object.freeze(builtIn));
}
