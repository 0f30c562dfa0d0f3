export const auth = {
  tagline: 'Run a database from your phone and publish it as a website.',
  email: 'E-mail',
  emailPlaceholder: 'you@example.com',
  emailHint:
    'We send you a one-time code. New here? This creates your free account.',
  invalidEmail: 'Enter an e-mail address, such as you@example.com.',
  signIn: 'Sign in',
  sessionExpired: 'Your session has ended. Sign in again to continue.',
  codeTitle: 'Check your e-mail',
  codeSentTo: 'We sent a 6-digit code to {{email}}. It works for 10 minutes.',
  code: 'Code',
  invalidCode: 'Enter the 6 digits from the e-mail.',
  resendCode: 'Send a new code',
  codeResent: 'New code sent',
  changeEmail: 'Change e-mail',
  server: {
    link: 'Use your own server',
    current: 'Server: {{address}}',
    title: 'Your own server',
    message:
      'Enter the address of the Rowpress server that you host. Leave it empty to use the default.',
    label: 'Server address',
    placeholder: 'https://rowpress.example.com',
    required: 'Enter the address of your Rowpress server to sign in.',
    invalid: 'Enter an address that starts with https://.',
    notEncrypted: 'This app needs an encrypted connection. Use https://.',
  },
  offlineSignOut: {
    title: 'Sign out while offline?',
    message:
      'Your data will be removed from this phone, but the server cannot be told. You can end the session later under Account.',
    confirm: 'Sign out anyway',
  },
};
