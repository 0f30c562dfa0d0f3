import type { Root } from 'postcss';
import parseValue from 'postcss-value-parser';

export const KEYFRAMES_PATTERN = /^(-\w+-)?keyframes$/i;
const ANIMATION_PROPERTY_PATTERN = /^(-\w+-)?animation(-name)?$/i;
const CUSTOM_PROPERTY_PATTERN = /--[\w-]+/g;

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
          names.has(node.value)
        ) {
          node.value += `-${scope}`;
        }
      })
      .toString();

  styleSheet.walkAtRules(KEYFRAMES_PATTERN, rule => {
    parseValue(rule.params).nodes.forEach(node => names.add(node.value));
    rule.params = renameKeyframes(rule.params);
  });

  const animationVariables = new Set<string>();
  styleSheet.walkDecls(ANIMATION_PROPERTY_PATTERN, declaration => {
    declaration.value
      .match(CUSTOM_PROPERTY_PATTERN)
      ?.forEach(name => animationVariables.add(name));
    declaration.value = renameKeyframes(declaration.value);
  });
  styleSheet.walkDecls(declaration => {
    if (animationVariables.has(declaration.prop)) {
      declaration.value = renameKeyframes(declaration.value);
    }
  });
}
