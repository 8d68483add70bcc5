export default {
  title: 'About Stomme',
  version: 'Version %{version}',
  tagline: 'Your home’s receipts, kept until the day you sell.',
  privacy: {
    title: 'Privacy',
    noAccount: 'No account',
    noAccountText: 'There is no sign-in, no advertising and no tracking.',
    storage: 'Your phone and your iCloud',
    storageText:
      'Receipts are read on the phone and stored there and in your own iCloud. A deleted receipt stays hidden in iCloud until its home is deleted.',
    sharing: 'Shared homes',
    sharingText:
      'Only a home that you share is stored on our server, so that co-owners can reach it. It is removed when you stop sharing.',
  },
  noAdvice: 'No tax advice',
  noAdviceText:
    'Stomme gathers your documentation. Gain and tax are estimates, and you are responsible for your tax return.',
  licences: 'Open-source licences',
  licencesIntroduction: 'Stomme is built with these packages. Tap one to read its licence.',
  licenceWithoutText:
    'This package is licensed under %{licence} and includes no licence text of its own. The text is at spdx.org/licenses.',
  help: {
    title: 'What is deductible?',
    introduction:
      'When you sell, what you spent on improving the home is deducted from the gain. With the usual rates, each 1\u00a0000\u00a0kr of deductions lowers the tax by about 220\u00a0kr.',
    kinds: 'Three kinds of cost',
    improvement:
      'Something new, or a higher standard: an extension, a deck, a new floor plan. Counts however long ago it was.',
    repair:
      'Work that repairs wear: painting, wallpaper, a kitchen or roof of the same standard. Counts in the year of sale and the five years before, as far as the home is in better condition than when you bought it.',
    none: 'Your own labour, tools you bought, furniture, and running costs such as cleaning and servicing.',
    rules: 'Good to know',
    threshold: 'At least 5\u00a0000\u00a0kr a year',
    thresholdText:
      'A year counts only if its improvements and repairs together reach 5\u00a0000\u00a0kr.',
    rot: 'Nothing is deducted twice',
    rotText: 'What was covered by ROT, grön teknik, a grant or insurance is taken off first.',
    replacement: 'An upgrade is part repair',
    replacementText:
      'If you replace something with a better kind, only the extra cost is an improvement. The rest is a repair.',
    receipts: 'Keep the receipts',
    receiptsText: 'You do not send them in, but Skatteverket can ask to see them.',
    disclaimer: 'This is a summary, not tax advice. The full rules are at skatteverket.se.',
  },
};
