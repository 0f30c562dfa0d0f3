export const rows = {
  undo: {
    conflictTitle: 'Overwrite a later change?',
    conflictMessage_one:
      '{{count, number}} row has changed since. Undoing overwrites that change.',
    conflictMessage_other:
      '{{count, number}} rows have changed since. Undoing overwrites those changes.',
    overwrite: 'Undo anyway',
    done_one: 'Change undone',
    done_other: 'Changes to {{count, number}} rows undone',
  },
};
