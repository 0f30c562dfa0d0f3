/** A name appears inside a template's include tag, so it cannot contain braces. */
export function isValidComponentName(name: string): boolean {
  return /^[^{}\p{Cc}]{1,60}$/u.test(name.trim());
}
