export const backups = {
  title: 'Backup',
  summary: 'Save the whole database as a file',
  included: 'One zip file with',
  contents: {
    tables: 'Tables and datatypes',
    queries: 'Queries and functions',
    publishing: 'Components and sites',
    files: 'Files',
  },
  excluded:
    'API keys, members and row history are left out. Anyone who has the file can read your data.',
  save: 'Save backup',
  saved: 'Backup saved',
  restore: {
    title: 'Restore from a backup',
    subtitle: 'Creates a new database',
    file: 'Backup file',
    chooseFile: 'Choose a zip file',
    fileRequired: 'Choose the backup to restore.',
    tooLarge: 'The backup exceeds 128 MB.',
    nameHint: 'Leave it empty to keep the name in the backup.',
    note: 'Your other databases are not changed. Sites and components come back as drafts.',
    uploading: 'Uploading',
    submit: 'Restore',
    done: 'Backup restored',
  },
  templates: {
    label: 'Start from',
    blank: { name: 'Blank', description: 'Design your own tables' },
    cafe: {
      name: 'Café site',
      description: 'Menu, opening hours and bookings',
    },
    catalogue: {
      name: 'Product catalogue',
      description: 'With a price list to embed',
    },
    tutorial: { name: 'Tutorial', description: 'Learn SQL and templates' },
  },
};
