export default {
  title: 'Building parts',
  done: 'Done %{year}',
  notRecorded: 'Not recorded',
  typically: 'typically %{count} years',
  age: {
    one: '1 year old',
    other: '%{count} years old',
  },
  years: {
    one: '1 year',
    other: '%{count} years',
  },
  doneThisYear: 'New this year',
  dueByAverage: 'Due by average',
  addYear: 'Add year',
  averageNote:
    'Lifespans are averages, not an assessment of your house. A part that works needs nothing.',
  lastDone: 'Last done',
  ageLabel: 'Age',
  typicalLife: 'Typical lifespan',
  noEntries: 'No entries are linked to this part yet.',
  suggestions: {
    title: 'May belong here',
    link: 'Link',
    maintenanceOnly: 'maintenance only',
    showMore: 'Show more',
  },
  form: {
    doneYear: 'Year last done',
    doneYearHint: 'For work without a receipt. A linked entry from a later year takes precedence.',
    typicalLifeHint: 'The average is %{count} years.',
    yearUnit: 'years',
  },
};
