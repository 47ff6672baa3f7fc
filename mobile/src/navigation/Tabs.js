import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import { useTeamLists } from '../hooks/useTeamLists';
import InboxScreen from '../screens/inbox/InboxScreen';
import { useHeldReplyToast } from '../screens/inbox/useHeldReplyToast';
import { later, useLoadAhead } from '../screens/later';
import { covering } from './covering';
import { tabScreens } from './screens';
import TabFrame from './TabFrame';
import { useTabsFetched } from './tabQueries';

const Tab = createBottomTabNavigator();

/** The router records a change of tab only. A change of the chat beside the Inbox is a step too. */
const recordingChats = (router) => ({
  getStateForAction(state, action, options) {
    const next = router.getStateForAction(state, action, options);
    if (action.type !== 'NAVIGATE' || next?.index !== state.index) return next;
    const chatOf = ({ routes, index }) => routes[index].params?.conversationId;
    const isStep = chatOf(next) !== chatOf(state);
    return isStep ? { ...next, history: [...state.history, next.history.at(-1)] } : next;
  },
});

// A browser's Back retraces each tab and chat; a phone's leads to the Inbox.
const BACK = Platform.select({
  web: { backBehavior: 'fullHistory', UNSTABLE_router: recordingChats },
});

/** Apart from the navigator, which would otherwise be drawn again whenever one of these is. */
function Upkeep() {
  useTeamLists();
  useHeldReplyToast();
  useLoadAhead();
  useTabsFetched();
  return null;
}

export default function Tabs() {
  return (
    <>
      <Upkeep />
      <Tab.Navigator
        {...BACK}
        screenOptions={{ headerShown: false }}
        screenLayout={covering.layout}
        layout={(props) => <TabFrame {...props} />}
        tabBar={() => null}
      >
        {tabScreens.map(({ name }) => (
          <Tab.Screen
            key={name}
            name={name}
            component={name === 'Inbox' ? InboxScreen : later(name)}
          />
        ))}
      </Tab.Navigator>
    </>
  );
}
