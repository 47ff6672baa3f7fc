import { tour } from './tour.js';

const STOPS_PER_LEG = 10;

const stops = Object.entries(tour).flatMap(([screen, own]) =>
  [['screen', []], ...Object.entries(own)].map(([name, steps]) => ({
    screen,
    steps,
    place: `${screen}, ${name}`,
  })),
);

/** The tour in even parts, one to a test: none runs long, and small screens share a shop. */
export const legs = Array.from({ length: Math.ceil(stops.length / STOPS_PER_LEG) }, (_, at) => {
  const part = stops.slice(at * STOPS_PER_LEG, (at + 1) * STOPS_PER_LEG);
  return { title: `from "${part[0].place}" to "${part.at(-1).place}"`, stops: part };
});
