import i18next from 'i18next';
import { AppState } from 'react-native';
import { openScreen } from '../navigation/wantedScreen';
import { api } from '../redux/api';
import { selectConversationsById } from '../redux/conversations';
import { acknowledge } from '../redux/endpoints/notifications';
import { mentionsAny, recordsErased } from '../redux/erased';
import { selectOnScreenConversationId } from '../redux/presence';
import { deviceIdOf, selectPushDevice } from '../redux/pushDevice';
import { fromServer } from '../redux/serverFrames';
import { selectMe } from '../redux/session';
import { background } from './background';
import { createChatNotifier } from './chats';
import { createDeviceReport } from './deviceReport';
import { oneAtATime } from './oneAtATime';
import { pushGateway as gateway } from './pushGateway';
import { createReminders } from './reminders';
import { createReplies } from './replies';

const hidesText = (state) => selectMe(state)?.notifications.hideText ?? null;

/** Turns the store's events into notifications, with or without a screen. Returns how to stop. */
export function startPush(app) {
  const { dispatch, getState } = app.store;
  const chats = createChatNotifier(app.store, gateway);
  const reminders = createReminders(app.store, gateway);
  const replies = createReplies(app, gateway);
  const report = createDeviceReport(app.store, gateway);
  const me = () => selectMe(getState());
  let registeredFor;

  async function followSignIn() {
    const agentId = me()?.id ?? null;
    if (agentId === registeredFor) return;
    // An app that starts signed in keeps what it had shown and scheduled.
    if (registeredFor || !agentId) await gateway.unregister();
    registeredFor = agentId;
    if (agentId) {
      await gateway.register(dispatch(deviceIdOf));
      await chats.resume();
    }
    await background.setCatchingUp(agentId !== null);
  }

  /** Spares the agent an alert for what they have just been shown. */
  async function tellServer(seen) {
    if (me()?.hasTelegramAlerts && (await gateway.isAttended())) await dispatch(acknowledge(seen));
  }

  let cursor;
  const acknowledgeChats = oneAtATime(() => tellServer({ cursor }));

  const update = oneAtATime(async () => {
    await app.ready;
    gateway.setMuted?.(Boolean(selectPushDevice(getState()).isMuted));
    await followSignIn();
    const latest = await chats.update();
    if (latest) {
      cursor = latest;
      acknowledgeChats();
    }
    const { staysConnected } = selectPushDevice(getState());
    await background.setStayingConnected(Boolean(me()?.pushEnabled && staysConnected));
  });

  async function updateAll() {
    await update();
    report.send();
    await reminders.refresh();
  }

  const onFrame = (type, effect) =>
    app.startListening({
      predicate: (action) => action.type === fromServer(type) && me() !== null,
      effect: ({ payload, meta }) => effect(payload, meta),
    });

  const onChange = (select, effect) =>
    app.startListening({
      predicate: (_action, state, before) => select(state) !== select(before),
      effect: () => effect(select(getState())),
    });

  background.onCatchUp(async () => {
    const isReached = await app.sync();
    await updateAll();
    if (cursor) await acknowledgeChats();
    return isReached;
  });

  // The agent may have come back from the system's settings, or after the service was stopped.
  const inFront = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    // Another device may have spoken since.
    report.reset();
    update().then(report.send);
  });
  i18next.on('languageChanged', report.send);

  const endings = [
    () => inFront.remove(),
    () => i18next.off('languageChanged', report.send),
    reminders.reset,
    onFrame('message.new', (message, meta) => {
      chats.noteMessage(message, meta);
      update();
    }),
    onFrame('ready', () => {
      chats.endCatchUp();
      updateAll();
    }),
    onFrame('message.state', replies.noteState),
    onFrame('message.state', (message) => {
      if (!message.deletedAt) return;
      chats.noteDeleted(message);
      update();
    }),
    app.startListening({
      actionCreator: recordsErased,
      async effect({ payload: ids }) {
        ids.forEach(chats.forgetErased);
        await update();
        // Reminders and failed replies too.
        for (const { id, data } of await gateway.shown())
          if (mentionsAny(JSON.stringify(data), ids)) await gateway.clear(id);
      },
    }),
    onFrame('task.updated', reminders.noteTask),
    onFrame('task.deleted', reminders.noteTask),

    onChange(
      (state) => selectMe(state)?.id,
      () => [chats, reminders, report].forEach((part) => part.reset()),
    ),
    app.startListening({
      predicate: (_action, state, before) => hidesText(state) && hidesText(before) === false,
      effect: chats.clearWorded,
    }),
    onChange(selectMe, updateAll),
    onChange(selectConversationsById, update),
    onChange(selectPushDevice, update),
    onChange((state) => selectPushDevice(state).staysConnected, report.send),
    onChange((state) => selectPushDevice(state).wasAsked, updateAll),
    onChange(selectOnScreenConversationId, (id) => {
      gateway.setOnScreen(id);
      update();
    }),

    gateway.onOpen(({ data: { target } }) => {
      openScreen(target.screen, target.params);
      // The chat may be on screen already, behind a socket that has silently died.
      dispatch(api.util.invalidateTags(['inSlice']));
    }),
    gateway.onReply(async (notification, text) => {
      await update();
      await replies.send(notification, text);
    }),
    gateway.onReceive(async ({ id, data: { task } }) => {
      // Unlike a message, a reminder that the system blocks shows nowhere in the open app.
      if (!task || (await gateway.permission()) !== 'granted') return;
      await app.ready;
      reminders.noteShown(id, Date.parse(task.dueAt));
      await Promise.all([tellServer({ task }), updateAll()]);
    }),
  ];

  update();
  return () => endings.forEach((end) => end());
}
