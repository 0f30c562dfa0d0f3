import { indentMore, redo, undo } from '@codemirror/commands';
import { Compartment, Transaction } from '@codemirror/state';
import { EditorView, type ViewUpdate } from '@codemirror/view';
import { markErrorLine } from './errorLine';
import { baseExtensions, createOptionExtensions } from './extensions';
import { insertText } from './insertText';
import type {
  EditorCommand,
  MessageFromEditor,
  MessageToEditor,
} from './messages';

declare const ReactNativeWebView: { postMessage(data: string): void };

const COMMANDS: Record<EditorCommand, (target: EditorView) => void> = {
  undo,
  redo,
  indent: indentMore,
  blur: target => target.contentDOM.blur(),
};

function sendMessage(message: MessageFromEditor): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

function reportUpdate(update: ViewUpdate): void {
  const isUserEdit = update.transactions.some(
    transaction =>
      transaction.docChanged && !transaction.annotation(Transaction.remote),
  );
  if (isUserEdit) {
    sendMessage({ type: 'change', value: update.state.doc.toString() });
  }
  if (update.focusChanged) {
    sendMessage({ type: 'focusChange', isFocused: update.view.hasFocus });
  }
}

const optionsCompartment = new Compartment();
const view = new EditorView({
  extensions: [
    baseExtensions,
    optionsCompartment.of([]),
    EditorView.updateListener.of(reportUpdate),
  ],
});

function handleMessage(message: MessageToEditor): void {
  switch (message.type) {
    case 'configure':
      // Attached only now, so that it never appears without the app's theme.
      if (!view.dom.isConnected) {
        document.body.append(view.dom);
      }
      view.dispatch({
        effects: optionsCompartment.reconfigure(
          createOptionExtensions(message.options),
        ),
      });
      break;
    case 'setValue':
      view.dispatch({
        changes: { from: 0, to: view.state.doc.length, insert: message.value },
        selection: { anchor: view.state.toText(message.value).length },
        annotations: [
          Transaction.remote.of(true),
          Transaction.addToHistory.of(message.isUndoable),
        ],
      });
      break;
    case 'setErrorLine':
      view.dispatch(markErrorLine(view.state, message.line));
      break;
    case 'insertText':
      view.dispatch(insertText(view.state, message.text, message.closingText));
      view.focus();
      break;
    case 'runCommand':
      COMMANDS[message.command](view);
      break;
    case 'flush':
      sendMessage({ type: 'flushed', requestId: message.requestId });
      break;
  }
}

document.body.style.margin = '0';
window.addEventListener('message', event => {
  // The app's messages come from the parent, which in a web view is the window itself.
  if (event.source === window.parent) {
    handleMessage(JSON.parse(event.data));
  }
});
// The web view shrinks when the keyboard opens.
window.addEventListener('resize', () => {
  if (view.hasFocus) {
    view.dispatch({ scrollIntoView: true });
  }
});
sendMessage({ type: 'ready' });
