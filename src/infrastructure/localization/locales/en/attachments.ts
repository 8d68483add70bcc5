export default {
  add: 'Add attachment',
  addFirst: 'Add a receipt',
  addFirstHint: 'A photo or a PDF',
  none: 'No attachment',
  position: 'Attachment %{number} of %{total}',
  source: {
    camera: 'Take a photo',
    cameraHint: 'A paper receipt or invoice',
    library: 'Choose from Photos',
    libraryHint: 'A photo or a screenshot',
    files: 'Choose a file',
    filesHint: 'A PDF or an image in Files',
  },
  viewer: {
    photo: 'Photo',
    position: '%{number} of %{total}',
    previous: 'Previous attachment',
    next: 'Next attachment',
    share: 'Share attachment',
    sharedFileName: 'Receipt',
    delete: 'Delete attachment',
    deleteTitle: 'Delete this attachment?',
    deleteMessage: 'It is deleted on all devices and cannot be brought back.',
  },
  notArrived: {
    label: 'Not on this phone yet',
    message:
      'It arrives once the device that added it has synced. Open Stomme there, and check that both are online.',
    download: 'Download now',
    stillMissing: 'The file is still missing',
    stillMissingMessage:
      'It could not be downloaded. The entry is safe. Try again later, or add the receipt once more.',
  },
  damagedPhoto: {
    title: 'This photo cannot be shown',
    message: 'The file is damaged. The entry is safe. Add the receipt once more.',
  },
  failure: {
    title: { one: 'The file was not saved', other: '%{count} files were not saved' },
    othersSaved: {
      one: 'The other file was saved.',
      other: 'The other %{count} files were saved.',
    },
    locked:
      'The PDF is locked with a password. Open it in Files, save an unlocked copy or take a screenshot, and add that.',
    damaged: 'The file is damaged and cannot be opened. Download it again or ask for a new copy.',
    tooLarge: 'The file is larger than 25 MB. Save a smaller copy or photograph the pages.',
    tooManyPages: 'The PDF has more than 100 pages. Save a copy with only the pages you need.',
    unsupported: 'This type of file is not supported. Use a PDF or an image.',
  },
};
