export const forYouRoutes = [
  { name: 'ForYou', path: 'for-you', load: () => require('./ForYouScreen') },
];
