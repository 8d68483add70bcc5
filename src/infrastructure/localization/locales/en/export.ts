export default {
  title: 'Export',
  attachments: 'Attachments',
  size: 'Size',
  volume: 'Part %{number} of %{total}',
  missingFiles: 'Missing attachments',
  missingCount: { one: '1 attachment is missing', other: '%{count} attachments are missing' },
  note: 'Exporting is always free, and the files open without Stomme. The spreadsheets are in Swedish.',
  csv: {
    title: 'Entries as a spreadsheet',
    hint: 'A CSV file for Excel, Numbers or Google Sheets',
  },
  zip: {
    title: 'Everything, with receipts',
    hint: 'A zip with all attachments and spreadsheets. Stomme can restore the home from it.',
    creating: 'Packing receipts and spreadsheets',
  },
  result: {
    title: 'The export is ready to save',
    message: {
      one: 'Save it somewhere other than this phone, such as iCloud Drive or a computer.',
      other: 'It comes in %{count} parts. Save all of them in one folder, away from this phone.',
    },
    missingMessage:
      'The files at the bottom could not be fetched to this phone. Export again when it has synced, or from the device that has them.',
    save: 'Save or share',
    saveAgain: 'Tap to save again',
    note: 'The export has no password. Anyone who gets it can read your receipts.',
  },
  saveAll: {
    label: 'Save all in a folder',
    saving: 'Saving the files',
    saved: 'All parts are saved',
    savedMessage: 'The %{total} files are in the new folder “%{name}”.',
  },
  restore: {
    title: 'Restore',
    introTitle: 'Bring a home back',
    introMessage:
      'Choose the zip file that you exported from Stomme. If it came in several parts, choose all of them at once.',
    pick: 'Choose export',
    pickAgain: 'Choose other files',
    inspecting: 'Checking the export',
    inspectingNote: 'Nothing changes on this phone until you have seen the content and confirmed.',
    exportedAt: 'Exported',
    note: 'Nothing is overwritten with older data. If the home is already on this phone, whatever you have added, changed or deleted since the export stays that way.',
    missingVolumes:
      'What is missing belongs to part %{numbers} of %{total}, which you can restore later. The entries are not affected.',
    missingMessage: 'The entries are not affected.',
    neverExported: 'Was already missing when the export was made',
    confirm: 'Restore',
    restoring: 'Restoring the home',
    restored: { title: 'The home is restored', message: '%{name} is now the selected home.' },
    unchanged: {
      title: 'Nothing new to restore',
      message:
        '%{name} already has everything in these files. Entries that you have deleted since are under More, Recently deleted.',
    },
    showHome: 'Show the home',
    refused: 'Nothing was restored or changed',
    refusal: {
      damaged:
        '“%{name}” is damaged, incomplete or not a zip file. Download it again, or choose another copy.',
      damagedFile:
        '“%{path}” in “%{name}” is damaged or has been changed since the export. Choose another copy. If it is an attachment, you can also unpack the zip, remove that file and compress the folder again.',
      locked: '“%{name}” has a password. Unpack it and compress the folder again without one.',
      tooLarge:
        '“%{name}” is too large. A zip can hold at most %{zipLimit} unpacked, and %{fileLimit} in one file. Choose the parts as Stomme saved them.',
      unsafePath:
        '“%{name}” contains a path outside its own folder (%{path}), which an export from Stomme never does. Choose the original file.',
      notAnExport:
        '“%{name}” is not an export from Stomme: it has no ledger.json from the app. If it holds other zip files, unpack it and choose those.',
      tooNew:
        '“%{name}” was made by a newer version of Stomme. Update the app in the App Store and try again.',
      differentExports:
        '“%{name}” belongs to a different export from the other files you chose. Choose the parts of one export at a time.',
    },
  },
};
