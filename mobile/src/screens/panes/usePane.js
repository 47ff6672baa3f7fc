import { NavigationContext, useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { paneScreens } from './paneScreens';

/**
 * A pane for `PaneStack` to fill. Whatever is inside `<OpensIn pane>` and navigates to one of the
 * `paneScreens` opens it there. What was `opened` lapses when `subject` changes.
 */
export function usePane(subject) {
  const outer = useNavigation();
  const [asked, setAsked] = useState(null);
  if (asked && asked.subject !== subject) setAsked(null);

  const navigation = useMemo(
    () => ({
      ...outer,
      navigate: (name, params, ...rest) =>
        paneScreens.includes(name)
          ? setAsked({ name, params, subject })
          : outer.navigate(name, params, ...rest),
    }),
    [outer, subject],
  );
  return { outer, navigation, opened: asked, forget: () => setAsked(null) };
}

/** Without a `pane`, screens open as they otherwise would. */
export function OpensIn({ pane, children }) {
  const outer = useNavigation();
  return <NavigationContext value={pane?.navigation ?? outer}>{children}</NavigationContext>;
}
