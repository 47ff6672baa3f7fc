import { createContext, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useFrozen } from '../../hooks/useFrozen';
import { useIsDesk } from '../../hooks/useIsWide';
import SidePane from './SidePane';
import { OpensIn, usePane } from './usePane';
import { useSqueeze } from './useSqueeze';

const OpenedContext = createContext(null);

/** The params of the screen that the list has opened beside it, for marking its row. */
export const useOpenedParams = () => use(OpenedContext)?.params ?? {};

/** A tab with a list. On a desk it takes the whole width, and its rows open beside it. */
export default function ListScreen({ icon, prompt, children }) {
  const [hasUnsaved, setHasUnsaved] = useState(false);
  const isDesk = useFrozen(useIsDesk(), hasUnsaved);
  const pane = usePane(isDesk);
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
            <OpenedContext value={pane.opened}>{children}</OpenedContext>
          </OpensIn>
        </View>
        {isDesk ? <SidePane pane={pane} empty={empty} onUnsaved={setHasUnsaved} /> : null}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: { flex: 1 },
  prompt: { flex: 1, justifyContent: 'center' },
});
