export const sites = {
  add: 'Add site',
  editorTitle: 'Site',
  emptyTitle: 'No sites yet',
  emptyMessage:
    'A site is a set of pages with its own web address. Its components always show current data.',
  emptyViewerMessage: 'Sites appear here when an editor creates them.',
  pageCount_one: '{{count}} page',
  pageCount_other: '{{count}} pages',
  create: {
    action: 'Create site',
    title: 'New site',
    message:
      'Choose the last part of the site’s web address. Nothing is public until you publish.',
  },
  slug: {
    label: 'Address',
    placeholder: 'my-cafe',
    invalid: 'Use 3 to 30 lowercase letters, digits and hyphens.',
    change: 'Change address',
    liveWarning:
      'The live site moves at once, and links to the old address stop working.',
  },
  publish: 'Publish',
  published: 'Site published',
  publishedAt: 'Published {{time}}',
  notPublished: 'Not published',
  unpublishedChanges: 'Unpublished changes',
  draftHint: 'This address works once the site is published.',
  share: 'Share',
  live: {
    title: 'Live site',
    previousPage: 'Previous page',
    reload: 'Reload',
    loadFailed: 'The page did not load. Check your connection.',
  },
  unpublish: {
    action: 'Unpublish',
    title: 'Unpublish this site?',
    message:
      'Visitors can no longer open it. You keep its pages and its address.',
    done: 'Site unpublished',
  },
  delete: {
    action: 'Delete site',
    title: 'Delete “{{slug}}”?',
    message:
      'Its pages are deleted and anyone can take its address. Your components and data stay.',
  },
  pages: 'Pages',
  page: {
    add: 'Add page',
    new: 'New page',
    edit: 'Page',
    title: 'Title',
    path: 'Path',
    untitled: 'No title',
    placeholder: 'The page’s body. Use Insert to add components.',
    links: 'Links to pages',
    delete: 'Delete page',
    deleteTitle: 'Delete the page “{{path}}”?',
    deleteMessage:
      'This cannot be undone. A live site keeps the page until you publish again.',
  },
  code: {
    title: 'On every page',
    css: 'Site CSS',
    cssHint: 'Fonts, colours and layout',
    headHtmlHint: 'Meta tags, icons and scripts',
  },
};
