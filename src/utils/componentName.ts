/** A name appears inside a template's include tag, so it cannot contain braces. */
export function isValidComponentName(name: string): boolean {
  return /^[^{}\r\n]{1,60}$/u.test(name.trim());
}
