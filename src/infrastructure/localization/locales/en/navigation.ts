export default {
  Overview: 'Overview',
  Entries: 'Entries',
  House: 'House',
  Plans: 'Plans',
  More: 'More',
  tabPosition: 'Tab %{number} of %{total}',
  capture: 'Photograph a receipt',
};
