/** The attribute on each component's root element. Its value is the component's scope. */
export const SCOPE_ATTRIBUTE = 'data-rowpress';

const SCOPE_LENGTH = 12;

/** Returns the end of `componentId`, which keeps selectors short and is unique across databases. */
export function getScope(componentId: string): string {
  return componentId.replace(/[^a-z0-9]/gi, '').slice(-SCOPE_LENGTH);
}

export function getRootSelector(scope: string): string {
  return `[${SCOPE_ATTRIBUTE}="${scope}"]`;
}
