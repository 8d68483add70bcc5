import type en from '../en/navigation';

export default {
  Overview: 'Översikt',
  Entries: 'Utgifter',
  House: 'Huset',
  Plans: 'Planer',
  More: 'Mer',
  tabPosition: 'Flik %{number} av %{total}',
  capture: 'Fota ett kvitto',
} satisfies typeof en;
