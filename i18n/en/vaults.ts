export const vaults = {
  title: 'Vaults',
  defaultName: 'My Notes',
  source: { onedrive: 'OneDrive', webdav: 'WebDAV', local: 'Files' },
  notSyncedYet: 'Not synced yet',
  swipeHint: 'Swipe a vault to rename or disconnect it.',
  unavailable: 'Can’t open',
  openFailed:
    'Galpi couldn’t open this vault’s data on this device. Check for free storage or an app update.',
  welcome: {
    headline: 'Your notes,',
    headlineAccent: 'right where they are.',
    message: 'Open a folder of Markdown files. Search and write offline. Nothing is converted.',
    emptyTitle: 'No vaults yet',
    emptyMessage: 'Connect OneDrive, a WebDAV server or a folder in Files.',
  },
  add: {
    title: 'Add a vault',
    subtitle: 'Where do your notes live?',
    onedrive: 'Sign in and choose a folder',
    webdav: 'Nextcloud, Synology or your server',
    local: 'On this device or iCloud Drive',
  },
  connectError: {
    notConfigured: 'OneDrive isn’t set up in this build of Galpi: it has no Microsoft client ID.',
    wrongAccount:
      'This vault’s folder isn’t in that account. Sign in with the account you used before.',
    wrongDirectory: 'This vault’s notes aren’t in that folder. Pick the folder you used before.',
    onedrive: 'Couldn’t sign in to Microsoft. Check your connection and try again.',
    webdav: 'Couldn’t save this vault. Please try again.',
    local: 'Couldn’t open that folder. Please choose it again.',
  },
  webdav: {
    address: 'Server address',
    username: 'Username',
    password: 'Password',
    test: 'Test connection',
    connected: 'Connected. You can save now.',
    keychain: 'Your password stays in this device’s keychain.',
    invalidAddress: 'Enter an address like https://nas.example.com/notes',
    httpTitle: 'Connect without encryption?',
    httpMessage:
      'This address starts with http, so others on the network can read your password and notes. Continue only on a network you trust.',
    httpConfirm: 'Use http',
    failure: {
      unauthorized: 'Wrong username or password',
      unsupportedAuthentication:
        'This server doesn’t accept Basic authentication. Turn it on in the server’s WebDAV settings.',
      forbidden: 'This account isn’t allowed to open that folder.',
      unreachable:
        'The server is unreachable. Check the address and your connection. For a server at home or work, allow Local Network for Galpi in Settings.',
      certificate:
        'A secure connection couldn’t be made. Check that this device trusts the server’s certificate.',
      notFound: 'That folder was not found on the server. Check the path.',
      notWebDav:
        'This address is not WebDAV. Look up the WebDAV address in your server’s settings.',
      redirected: 'The server redirects to a different address. Enter that address instead.',
      serverError: 'The server reported an error. Try again in a moment.',
    },
  },
  drivePicker: {
    title: 'Choose a folder',
    use: 'Use this folder',
    emptyTitle: 'No folders inside',
    emptyMessage: 'Use this folder if your notes are here, or go back.',
    loadFailed: 'OneDrive isn’t responding. Check your connection.',
    footnote: 'Only this folder’s notes are kept on your device.',
  },
  indexing: {
    title: 'Reading your notes',
    message: 'Galpi reads them once so search works offline. Recent notes come first.',
    stoppedTitle: 'Reading is paused',
    stoppedMessage: 'Any notes already read are ready to use.',
    found: 'Found',
    read: 'Read',
    listing: 'Looking for notes…',
    percent: '{{percent}}% done',
    browse: 'Start browsing',
    resume: 'Resume',
  },
  header: {
    switcher: 'Switch vault, {{name}}',
    menu: 'More',
    manage: 'Manage vaults',
  },
  rename: {
    title: 'Rename vault',
    label: 'Name',
    hint: 'Only the name in Galpi changes.',
    empty: 'Enter a name.',
    tooLong: 'Use {{maxLength}} characters or fewer.',
  },
  disconnect: {
    action: 'Disconnect',
    title: 'Disconnect “{{name}}”?',
    message:
      'Your files stay where they are. Galpi removes its search index, downloads, version history and sign-in from this device.',
    pending_one:
      '{{count, number}} change is only on this device. Upload or export it first, or it will be lost.',
    pending_other:
      '{{count, number}} changes are only on this device. Upload or export them first, or they will be lost.',
    recording: 'A recording is running in this vault. Finish it before you disconnect.',
    upload: 'Upload now',
    uploadFailed: 'Some changes couldn’t be uploaded. You can still export them.',
    export: 'Export changed files',
    discard: 'Discard and disconnect',
  },
  signOut: {
    action: { onedrive: 'Sign out', webdav: 'Forget password', local: 'Sign out' },
    message:
      'Sync stops until you sign in again. Your notes and any edits waiting to upload stay on this device.',
  },
};
