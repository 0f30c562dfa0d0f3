const COMMAND = /([mzlhvcsqta])([^mzlhvcsqta]*)/gi;
const NUMBER = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?\s*,?\s*/i;
const FLAG = /^[01]\s*,?\s*/;
const POINT = [NUMBER, NUMBER];

const PARAMETERS_BY_COMMAND: Record<string, RegExp[]> = {
  m: POINT,
  l: POINT,
  t: POINT,
  h: [NUMBER],
  v: [NUMBER],
  s: [...POINT, ...POINT],
  q: [...POINT, ...POINT],
  c: [...POINT, ...POINT, ...POINT],
  a: [...POINT, NUMBER, FLAG, FLAG, ...POINT],
};

/** Returns true if `pathData`, the `d` attribute of a path, follows SVG's grammar. */
export function isValidPathData(pathData: string): boolean {
  return (
    /^[ \t\r\n]*m[ -~\t\r\n]*$/i.test(pathData) &&
    [...pathData.matchAll(COMMAND)].every(([, command, parameters]) =>
      hasValidParameters(command.toLowerCase(), parameters.trim()),
    )
  );
}

function hasValidParameters(command: string, parameters: string): boolean {
  if (command === 'z') {
    return parameters === '';
  }
  let remainingText = parameters;
  do {
    for (const pattern of PARAMETERS_BY_COMMAND[command]) {
      const match = pattern.exec(remainingText);
      if (!match) {
        return false;
      }
      remainingText = remainingText.slice(match[0].length);
    }
  } while (remainingText !== '');
  return true;
}
