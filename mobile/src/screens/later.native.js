import laterScreens from './laterScreens';

const standIn = (load) =>
  function Later(props) {
    const Shown = load().default;
    return <Shown {...props} />;
  };

const components = Object.fromEntries(
  Object.entries(laterScreens).map(([name, load]) => [name, standIn(load)]),
);

/** The component of that name in `laterScreens`. Its code runs when it is first shown. */
export const later = (name) => components[name];

/** A phone has all of its code already. */
export function useLoadAhead() {}
