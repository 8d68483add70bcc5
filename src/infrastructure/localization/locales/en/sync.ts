export default {
  title: 'Sync',
  syncNow: 'Sync now',
  deviceOnly: 'Saved on this device only',
  problemTitle: { needsUpdate: 'Update Stomme to keep syncing', storageFull: 'Sync is paused' },
  state: { synced: 'Synced', waiting: 'Waiting', failed: 'Not synced' },
  buttonLabel: {
    synced: 'Sync status: synced',
    waiting: 'Sync status: waiting',
    failed: 'Sync status: not synced',
  },
  transport: {
    icloud: {
      title: 'Your devices',
      synced: 'Your changes are handed over to iCloud, which uploads them in the background.',
    },
    server: {
      title: 'Your co-owners',
      synced: 'Your changes are on the server, where your co-owners get them.',
    },
  },
  problem: {
    cloudOff:
      'iCloud is off. Open Settings, tap your name and then iCloud, and turn on iCloud Drive for Stomme to get a copy of your receipts.',
    cloudFailed:
      'iCloud could not be used just now. Your changes are kept, and Stomme keeps trying. Check that iCloud has free storage.',
    containerChanged: 'Nothing is uploaded until you have confirmed the iCloud account.',
    deletedElsewhere: 'This home was deleted on another device. Choose whether to keep it.',
    needsUpdate:
      'This home has changes from a newer version. Update the app in the App Store. Your own changes are kept.',
    storageFull:
      'The phone is out of storage. Everything you have saved is safe. Free up some space, and sync continues by itself.',
    serverUnavailable: 'The server is not answering. Your changes are sent when it is back.',
    serverFull:
      'The shared home has reached its storage limit. Delete attachments that you do not need. Their space is freed after a week, and the rest is then sent.',
    serverFailed:
      'The changes could not be synced with the server. They are kept here, and Stomme keeps trying.',
    missingToken:
      'This phone lacks the key to the shared home. Turn on iCloud to fetch it, or share the home again.',
    accessDenied:
      'You no longer have access to the shared home. Your copy is read-only, and unsent changes are kept.',
  },
  details: {
    offline: 'No connection. Sync continues when the phone is online again.',
    sending: 'Your latest changes are about to be sent.',
    receiving: 'Some changes or attachments have not arrived yet.',
    rejected:
      'The server did not accept some changes. They are kept here, and Stomme keeps trying.',
    skipped:
      'Some changes from another device were damaged and have been left out. Editing them on that device sends them again.',
    unsentCount: 'Changes to send',
    pendingFileCount: 'Attachments to transfer',
    rejectedCount: 'Changes not accepted',
    skippedCount: 'Changes left out',
    lastSync: 'Last sync',
    savedLocally: 'Everything is saved on this phone first, so Stomme also works offline.',
    private: 'This home is not shared, so nothing about it is sent to Stomme’s server.',
    deletedReceipts:
      'A receipt that you delete permanently stays as a hidden copy in iCloud until the home is deleted.',
    shared: 'This home is shared, so it is also stored on Stomme’s server.',
  },
  searching: {
    title: 'Looking in iCloud',
    message: 'If you have used Stomme before, your homes will appear here.',
  },
  move: {
    title: { one: '1 entry is in “%{name}”', other: '%{count} entries are in “%{name}”' },
    message: {
      one: 'You saved it before your other homes arrived on this phone.',
      other: 'You saved them before your other homes arrived on this phone.',
    },
    accept: 'Move to %{name}',
    decline: 'Do not move',
  },
  readOnly: {
    title: 'This home is read-only',
    message: 'Your access has ended. You can export the home or keep it as your own.',
  },
  container: {
    message: 'The iCloud account seems to have changed, or Stomme’s data was removed from it.',
    action: 'Use this iCloud account',
    confirmTitle: 'Upload to this iCloud account?',
    confirmMessage:
      'All homes and receipts on this phone are copied to the account that is signed in now. Do this only if the account is yours.',
    confirm: 'Upload',
  },
  deleted: {
    title: 'Deleted on another device',
    message:
      '%{name} was deleted, but this phone has changes that the other device had not received.',
    keep: 'Keep the home',
    delete: 'Delete here too',
    confirmTitle: 'Delete %{name}?',
    confirmMessage: 'This is the last copy of its entries and receipts. It cannot be undone.',
  },
};
