export const databases = {
  title: 'Databases',
  account: 'Account',
  add: 'Add database',
  updated: 'Updated {{time}}',
  emptyTitle: 'Create your first database',
  emptyMessage:
    'Design tables, query them with SQL, and publish the results as a site or an embed.',
  unavailable: '“{{name}}” is no longer available.',
  create: {
    title: 'New database',
    submit: 'Create database',
    namePlaceholder: 'Corner café',
    nameHint: '3 to 40 characters.',
    invalidName: 'The name must have 3 to 40 characters.',
    description: 'Description',
    descriptionPlaceholder: 'What it is for',
    limitReached:
      'You own 3 databases, the most on the free plan. Delete one to make room.',
    planTitle: 'Free plan',
    planLimits:
      'Up to 3 databases, each with 20 tables, 10,000 rows and 50 MB of files.',
  },
  invitations: {
    title: 'Invitations',
    invitedBy: 'From {{name}}',
    accept: 'Accept',
    decline: 'Decline',
    acceptLabel: 'Accept invitation to {{name}}',
    declineLabel: 'Decline invitation to {{name}}',
    declineTitle: 'Decline the invitation to “{{name}}”?',
    declineMessage: 'The owner would have to invite you again.',
  },
};
