export default {
  Overview: 'Overview',
  Entries: 'Entries',
  House: 'House',
  Plans: 'Plans',
  More: 'More',
  capture: 'Photograph a receipt',
};
