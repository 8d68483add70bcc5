import type en from '../en/buildingParts';

export default {
  title: 'Byggdelar',
  done: 'Gjort %{year}',
  notRecorded: 'Okänt år',
  typically: 'håller ca\u00a0%{count}\u00a0år',
  age: {
    one: '1 år',
    other: '%{count} år',
  },
  years: {
    one: '1 år',
    other: '%{count} år',
  },
  doneThisYear: 'Nytt i år',
  dueByAverage: 'Dags enligt snittet',
  addYear: 'Ange år',
  averageNote:
    'Livslängderna är genomsnitt, inte en bedömning av ditt hus. Det som fungerar behöver inte åtgärdas.',
  lastDone: 'Senast gjort',
  ageLabel: 'Ålder',
  typicalLife: 'Normal livslängd',
  noEntries: 'Inga utgifter är kopplade till den här byggdelen än.',
  suggestions: {
    title: 'Kan höra hit',
    link: 'Koppla',
    maintenanceOnly: 'bara underhåll',
    showMore: 'Visa fler',
  },
  form: {
    doneYear: 'År då det senast gjordes',
    doneYearHint: 'För arbeten utan kvitto. En kopplad utgift från ett senare år gäller före.',
    typicalLifeHint: 'Genomsnittet är %{count} år.',
    yearUnit: 'år',
  },
} satisfies typeof en;
