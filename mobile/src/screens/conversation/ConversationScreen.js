import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import Screen from '../../components/Screen';
import { useIsWide } from '../../hooks/useIsWide';
import ConversationPane from './ConversationPane';

/** Each chat has a screen of its own, which may begin as a spare without one (`spare.web.js`). */
export default function ConversationScreen({ route, navigation }) {
  const { conversationId } = route.params;
  const isFocused = useIsFocused();
  // Opened from a customer or an order, it stays a screen so that Back leads there.
  const isOverTabs = useNavigationState(({ routes }) => routes[1]?.key === route.key);
  // A typed form would not survive the move.
  const [hasUnsaved, setHasUnsaved] = useState(false);
  const belongsBesideInbox = useIsWide() && isOverTabs && isFocused && !hasUnsaved;

  useEffect(() => {
    if (belongsBesideInbox)
      navigation.popTo('Tabs', { screen: 'Inbox', params: { conversationId } });
  }, [belongsBesideInbox, navigation, conversationId]);

  return (
    <Screen>
      {belongsBesideInbox ? null : (
        <ConversationPane
          back
          conversationId={conversationId}
          onLeave={navigation.goBack}
          onUnsaved={setHasUnsaved}
          onMoveOn={(id) => navigation.replace('Conversation', { conversationId: id })}
        />
      )}
    </Screen>
  );
}
