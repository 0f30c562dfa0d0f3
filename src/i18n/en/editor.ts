export const editor = {
  typeSymbol: 'Type {{symbol}}',
  indent: 'Indent',
  undo: 'Undo typing',
  redo: 'Redo typing',
  hideKeyboard: 'Hide keyboard',
  preview: {
    terminated: 'The preview stopped. Its script may use too much memory.',
    reload: 'Reload preview',
  },
};
