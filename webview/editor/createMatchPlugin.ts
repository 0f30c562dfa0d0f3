import type { Extension } from '@codemirror/state';
import { ViewPlugin, type MatchDecorator } from '@codemirror/view';

/** Returns an extension that applies `decorator` to the visible text. */
export function createMatchPlugin(decorator: MatchDecorator): Extension {
  return ViewPlugin.define(
    view => ({
      decorations: decorator.createDeco(view),
      update(update) {
        this.decorations = decorator.updateDeco(update, this.decorations);
      },
    }),
    { decorations: plugin => plugin.decorations },
  );
}
