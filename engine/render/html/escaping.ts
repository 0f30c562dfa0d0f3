const HTML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** For text and quoted attributes. Unlike `Mustache.escape`, it leaves the slashes of paths intact. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => HTML_ENTITIES[character]);
}

/** Inside any JavaScript or JSON string the result reads as `text`. Elsewhere it cannot form a call. */
export function escapeJavaScript(text: string): string {
  return text.replace(
    /\W/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function escapeCssCharacter(character: string): string {
  return `\\${character.charCodeAt(0).toString(16)} `;
}

/** The result cannot end a CSS string, declaration or block, or start a comment. */
export function escapeCss(text: string): string {
  return text.replace(/["'&*;<>\\{}\n\r\f]/g, escapeCssCharacter);
}

/** For a value in `url()` without quotes, which white space and parentheses also end. */
export function escapeCssUrl(text: string): string {
  return text.replace(/["'&*;<>\\{}\s()]/g, escapeCssCharacter);
}

/** For a value in a URL's query. `encodeURIComponent` alone throws on a lone surrogate. */
export function escapeUrlComponent(text: string): string {
  return encodeURIComponent(text.replace(/\p{Surrogate}/gu, '\ufffd'));
}
