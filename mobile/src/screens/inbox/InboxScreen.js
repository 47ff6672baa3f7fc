import { useIsFocused } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import EmptyState from '../../components/EmptyState';
import { DiscardQuestion } from '../../components/LeaveGuard';
import Screen from '../../components/Screen';
import { useFrozen } from '../../hooks/useFrozen';
import { useIsDesk, useIsWide } from '../../hooks/useIsWide';
import { useTexts } from '../../i18n/texts';
import { selectConversation } from '../../redux/conversations';
import { colors } from '../../theme/tokens';
import { useSpareChat } from '../conversation/spare';
import { later } from '../later';
import SidePane from '../panes/SidePane';
import { usePane } from '../panes/usePane';
import { useSqueeze } from '../panes/useSqueeze';
import InboxPane from './InboxPane';

const ConversationPane = later('ConversationPane');

/** The list, and on a wide screen the Conversation that the address names beside it. A desk adds the customer. */
export default function InboxScreen({ route, navigation }) {
  const { t } = useTexts();
  const isFocused = useIsFocused();
  const chosenId = route.params?.conversationId;
  const customerId = useSelector((state) => selectConversation(state, chosenId)?.customerId);
  // A typed form would go with its pane when the window is resized, and in a sheet with its chat.
  const [hasUnsaved, setHasUnsaved] = useState(false);
  const isWide = useFrozen(useIsWide(), hasUnsaved);
  const isDesk = useFrozen(useIsDesk(), hasUnsaved);
  const squeeze = useSqueeze(isWide);
  const shownId = useFrozen(chosenId, hasUnsaved && !isDesk);
  const pane = usePane(chosenId);
  useSpareChat(isFocused && !isWide);
  const choose = useCallback(
    (conversationId) => navigation.navigate(isWide ? 'Inbox' : 'Conversation', { conversationId }),
    [navigation, isWide],
  );

  // After turning a tablet upright, or following a wide screen's address on a phone.
  useEffect(() => {
    if (isWide || !chosenId || !isFocused) return;
    navigation.setParams({ conversationId: undefined });
    choose(chosenId);
  }, [isWide, chosenId, isFocused, navigation, choose]);

  return (
    <Screen wide={isWide}>
      <View style={[styles.panes, squeeze.room]}>
        <View style={[isWide ? styles.list : styles.fill, squeeze.aside]}>
          <InboxPane chosenId={chosenId} onOpen={choose} />
        </View>
        {isWide ? (
          <View style={[styles.fill, !shownId && styles.prompt, isDesk && squeeze.aside]}>
            {shownId ? (
              <ConversationPane
                key={shownId}
                conversationId={shownId}
                sidePane={isDesk ? pane : null}
                onLeave={() => choose()}
                onMoveOn={choose}
                onUnsaved={setHasUnsaved}
              />
            ) : (
              <EmptyState icon={MessagesSquare} title={t('inbox.choose')} />
            )}
          </View>
        ) : null}
        {isDesk ? (
          <SidePane
            pane={pane}
            root={customerId && { name: 'Customer', params: { customerId } }}
            isHidden={!customerId}
            onUnsaved={setHasUnsaved}
          />
        ) : null}
      </View>
      {shownId === chosenId ? null : (
        <DiscardQuestion onConfirm={() => setHasUnsaved(false)} onCancel={() => choose(shownId)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  list: { width: 370, borderRightWidth: 1, borderRightColor: colors.border },
  prompt: { justifyContent: 'center' },
});
