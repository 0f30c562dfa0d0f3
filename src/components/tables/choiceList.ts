/** Splits `text` into enum or set values: at line breaks, or at commas if it has no line break. */
export function parseChoiceList(text: string): string[] {
  return text
    .split(text.includes('\n') ? '\n' : ',')
    .map(choice => choice.trim())
    .filter(Boolean);
}

/** Ends every value with a line break, so that a single value keeps its commas. */
export function formatChoiceList(choices: string[]): string {
  return choices.map(choice => `${choice}\n`).join('');
}
