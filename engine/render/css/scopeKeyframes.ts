import type { Declaration, Root } from 'postcss';
import parseValue from 'postcss-value-parser';

export const KEYFRAMES_PATTERN = /^(-\w+-)?keyframes$/i;
const ANIMATION_PROPERTY_PATTERN = /^(-\w+-)?animation(-name)?$/i;
const CUSTOM_PROPERTY_PATTERN = /--[\w-]+/g;

/** Other values of the `animation` shorthand, which must not be renamed. */
const ANIMATION_KEYWORDS = new Set(
  `alternate alternate-reverse auto backwards both ease ease-in ease-in-out ease-out forwards
  infinite linear none normal paused reverse running step-end step-start`.split(
    /\s+/,
  ),
);

/** Returns the animation declarations, and those of the custom properties that they read, directly or not. */
function findAnimationDeclarations(styleSheet: Root): Set<Declaration> {
  const declarations = new Set<Declaration>();
  styleSheet.walkDecls(ANIMATION_PROPERTY_PATTERN, declaration => {
    declarations.add(declaration);
  });
  const visitedProperties = new Set<string>();
  // The loop also visits the declarations that it adds.
  for (const { value } of declarations) {
    for (const property of value.match(CUSTOM_PROPERTY_PATTERN) ?? []) {
      if (!visitedProperties.has(property)) {
        visitedProperties.add(property);
        styleSheet.walkDecls(property, declaration => {
          declarations.add(declaration);
        });
      }
    }
  }
  return declarations;
}

/**
 * Appends `scope` to the name of each `@keyframes` rule and to its uses. A name that the style
 * sheet does not define still refers to the page's animation.
 */
export function scopeKeyframes(styleSheet: Root, scope: string): void {
  const names = new Set<string>();
  const renameKeyframes = (value: string): string =>
    parseValue(value)
      .walk(node => {
        if (
          (node.type === 'word' || node.type === 'string') &&
          names.has(node.value) &&
          !ANIMATION_KEYWORDS.has(node.value)
        ) {
          node.value += `-${scope}`;
        }
        // Only var() can hold a name. The `end` in `steps(4, end)` is not one.
        return node.value.toLowerCase() === 'var';
      })
      .toString();

  styleSheet.walkAtRules(KEYFRAMES_PATTERN, rule => {
    parseValue(rule.params).nodes.forEach(node => names.add(node.value));
    rule.params = renameKeyframes(rule.params);
  });
  for (const declaration of findAnimationDeclarations(styleSheet)) {
    declaration.value = renameKeyframes(declaration.value);
  }
}
