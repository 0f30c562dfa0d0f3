const NativeDate = Date;
const nativeParse = Date.parse;

const DATE_FIELDS = [
  'FullYear',
  'Month',
  'Date',
  'Hours',
  'Minutes',
  'Seconds',
  'Milliseconds',
] as const;

const ISO_DATE = /^(\d{4}|[+-]\d{6})(-\d\d){0,2}$/;
const ISO_TIME_SUFFIX = /\dT\d\d:[\d:.]+$/i;
const TIME_ZONE =
  /\d\s*Z\b|(\b|\d)(UTC?|GMT|[ECMP][SD]T)\b|:\d\d(\.\d+)?\s*([AP]M\s*)?[+-]\d/i;

/** Works like `Date.parse`, but reads `value` as UTC when it names no time zone. */
function parseDate(value: unknown): number {
  const text = String(value).trim();
  if (ISO_DATE.test(text) || TIME_ZONE.test(text)) {
    return nativeParse(text);
  }
  if (ISO_TIME_SUFFIX.test(text)) {
    return nativeParse(`${text}Z`);
  }
  return nativeParse(`${text} UTC`);
}

function toUtcArguments(args: unknown[]): unknown[] {
  if (args.length > 1) {
    return [Reflect.apply(NativeDate.UTC, undefined, args)];
  }
  return typeof args[0] === 'string' ? [parseDate(args[0])] : args;
}

/** Returns a method that rearranges the parts of `toUTCString` by `replacement`. */
function createFormatMethod(replacement: string): (this: Date) => string {
  return function () {
    return this.toUTCString().replace(
      /^(?<weekday>\w+), (?<day>\d+) (?<month>\w+) (?<year>\S+) (?<time>\S+) GMT$/,
      replacement,
    );
  };
}

/** Makes UTC the local time zone of `Date`. A web view offers no setting for this. */
export function installUtcDate(): void {
  const { prototype } = NativeDate;
  const dateFormat = '$<weekday> $<month> $<day> $<year>';
  const timeFormat = '$<time> GMT+0000 (Coordinated Universal Time)';
  const UtcDate = new Proxy(NativeDate, {
    apply: () => new NativeDate().toString(),
    construct: (target, args, newTarget) =>
      Reflect.construct(target, toUtcArguments(args), newTarget),
  });

  for (const field of DATE_FIELDS) {
    prototype[`get${field}`] = prototype[`getUTC${field}`];
    prototype[`set${field}`] = prototype[`setUTC${field}`];
  }
  Reflect.deleteProperty(prototype, 'getYear');
  Reflect.deleteProperty(prototype, 'setYear');
  prototype.getDay = prototype.getUTCDay;
  prototype.getTimezoneOffset = () => 0;
  prototype.toDateString = createFormatMethod(dateFormat);
  prototype.toTimeString = createFormatMethod(timeFormat);
  prototype.toString = createFormatMethod(`${dateFormat} ${timeFormat}`);
  prototype.constructor = UtcDate;
  NativeDate.parse = parseDate;
  globalThis.Date = UtcDate;
}
