/** Returns the value that `text` encodes, or undefined when it is missing or malformed. */
export function parseJson(text: string | null): unknown {
  try {
    return text === null ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}
