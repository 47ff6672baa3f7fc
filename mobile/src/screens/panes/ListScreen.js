import { createContext, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useFrozen } from '../../hooks/useFrozen';
import { useIsDesk } from '../../hooks/useIsWide';
import SidePane from './SidePane';
import { OpensIn, usePane } from './usePane';
import { useSqueeze } from './useSqueeze';

const OpenedContext = createContext({});

/** The params of the screens beside the list, the uppermost's prevailing, for marking its row. */
export const useOpenedParams = () => use(OpenedContext);

/** A tab with a list. On a desk it takes the whole width, and its rows open beside it. */
export default function ListScreen({ icon, prompt, children }) {
  const [hasUnsaved, setHasUnsaved] = useState(false);
  const isDesk = useFrozen(useIsDesk(), hasUnsaved);
  const pane = usePane(isDesk);
  const [shown, setShown] = useState({});
  if (!pane.opened && Object.keys(shown).length > 0) setShown({});
  const squeeze = useSqueeze(isDesk);
  const empty = (
    <View style={styles.prompt}>
      <EmptyState icon={icon} title={prompt} />
    </View>
  );

  return (
    <Screen wide={isDesk}>
      <View style={[styles.panes, squeeze.room]}>
        <View style={[styles.list, squeeze.aside]}>
          <OpensIn pane={isDesk ? pane : null}>
            <OpenedContext value={shown}>{children}</OpenedContext>
          </OpensIn>
        </View>
        {isDesk ? (
          <SidePane pane={pane} empty={empty} onUnsaved={setHasUnsaved} onShown={setShown} />
        ) : null}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: { flex: 1 },
  prompt: { flex: 1, justifyContent: 'center' },
});
