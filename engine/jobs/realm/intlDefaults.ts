type Locales = string | string[] | undefined;
type IntlConstructor = new (locales: Locales, options?: object) => object;

const MAX_CACHED_FORMATTER_COUNT = 200;

const DATE_DEFAULTS = { year: 'numeric', month: 'numeric', day: 'numeric' };
const TIME_DEFAULTS = { hour: 'numeric', minute: 'numeric', second: 'numeric' };
const DATE_OPTION_NAMES = ['dateStyle', 'weekday', 'year', 'month', 'day'];
const TIME_OPTION_NAMES = [
  'timeStyle',
  'dayPeriod',
  'hour',
  'minute',
  'second',
  'fractionalSecondDigits',
];

let defaultLocale = 'en-US';

/** Sets the locale that `Intl` and the `toLocale*` methods use when a call names none. */
export function setDefaultLocale(locale: string): void {
  defaultLocale = locale;
}

/** Appends the default locale, so that an unsupported locale never falls back to the device's. */
function withDefaultLocale(locales: Locales = []): string[] {
  return [locales, defaultLocale].flat().map(String);
}

/**
 * Wraps an `Intl` constructor to apply the defaults and to reuse instances: constructing a
 * formatter costs about 50 times as much as using it, and a query asks for one per row.
 */
function wrapConstructor(NativeConstructor: IntlConstructor): IntlConstructor {
  const instances = new Map<string, object>();

  function getInstance(locales?: Locales, options?: { timeZone?: string }) {
    const key = `${defaultLocale} ${locales} ${JSON.stringify(options)}`;
    let instance = instances.get(key);
    if (!instance) {
      if (instances.size >= MAX_CACHED_FORMATTER_COUNT) {
        instances.clear();
      }
      instance = new NativeConstructor(withDefaultLocale(locales), {
        ...options,
        timeZone: options?.timeZone ?? 'UTC',
      });
      instances.set(key, Object.freeze(instance));
    }
    return instance;
  }

  const wrapper = new Proxy(NativeConstructor, {
    apply: (_target, _receiver, args) => getInstance(...args),
    construct: (_target, args) => getInstance(...args),
  });
  NativeConstructor.prototype.constructor = wrapper;
  return wrapper;
}

/** Returns a `Date` method that adds `defaults` unless one of `optionNames` is set, as ECMA-402 specifies. */
function createDateMethod(optionNames: string[], defaults: object) {
  return function (this: Date, locales?: Locales, options: object = {}) {
    if (Number.isNaN(this.getTime())) {
      return 'Invalid Date';
    }
    const needsDefaults = optionNames.every(
      name => Reflect.get(options, name) === undefined,
    );
    return new Intl.DateTimeFormat(
      locales,
      needsDefaults ? { ...options, ...defaults } : options,
    ).format(this);
  };
}

function formatNumber(
  this: number | bigint,
  locales?: Locales,
  options?: Intl.NumberFormatOptions,
): string {
  return new Intl.NumberFormat(locales, options).format(this);
}

/** Makes `Intl` and the `toLocale*` methods default to UTC and to the locale of `setDefaultLocale`. */
export function installIntlDefaults(): void {
  for (const name of Object.getOwnPropertyNames(Intl)) {
    const member = Reflect.get(Intl, name);
    if ('supportedLocalesOf' in member) {
      Reflect.set(Intl, name, wrapConstructor(member));
    }
  }

  Object.assign(Number.prototype, { toLocaleString: formatNumber });
  Object.assign(BigInt.prototype, { toLocaleString: formatNumber });
  Object.assign(Date.prototype, {
    toLocaleDateString: createDateMethod(DATE_OPTION_NAMES, DATE_DEFAULTS),
    toLocaleTimeString: createDateMethod(TIME_OPTION_NAMES, TIME_DEFAULTS),
    toLocaleString: createDateMethod(
      [...DATE_OPTION_NAMES, ...TIME_OPTION_NAMES],
      { ...DATE_DEFAULTS, ...TIME_DEFAULTS },
    ),
  });

  const { toLocaleLowerCase, toLocaleUpperCase } = String.prototype;
  Object.assign(String.prototype, {
    localeCompare(
      this: string,
      other: string,
      locales?: Locales,
      options?: Intl.CollatorOptions,
    ) {
      return new Intl.Collator(locales, options).compare(this, other);
    },
    toLocaleLowerCase(this: string, locales?: Locales) {
      return toLocaleLowerCase.call(this, withDefaultLocale(locales));
    },
    toLocaleUpperCase(this: string, locales?: Locales) {
      return toLocaleUpperCase.call(this, withDefaultLocale(locales));
    },
  });
}
