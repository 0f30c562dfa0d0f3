export const errors = {
  unexpected: 'Something went wrong. Try again.',
  tableNotCached:
    'Table "{{name}}" is not cached on this phone. Run the query once while online.',
  tablePartlyCached:
    'Table "{{name}}" is only partly cached on this phone. Run the query once while online.',
  api: {
    network_error: 'Cannot reach the server. Check your connection.',
    timeout: 'The server took too long to answer.',
    cancelled: 'Cancelled.',
    unexpected_response:
      'The server sent an unexpected answer. Try again later.',
    unconfirmed_row_write:
      'The server did not answer, so this may already be saved. Trying again is safe.',
    unconfirmed_schema_change:
      'The server did not answer, so the table may already be changed. Check the Tables tab before you run this again.',
    not_found: 'This was deleted, or you no longer have access to it.',
    read_only: 'Read-only access',
    slug_in_use: 'Address already in use',
  },
  device: {
    camera_unavailable: 'This phone has no camera available.',
    permission_denied:
      'Rowpress needs your permission for this. Allow it in the phone’s settings.',
    file_unreadable: 'The file could not be read.',
    save_failed: 'The file could not be saved.',
  },
};
