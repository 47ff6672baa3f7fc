export const openingHoursRoutes = [
  { name: 'OpeningHours', path: 'opening-hours', load: () => require('./OpeningHoursScreen') },
];
