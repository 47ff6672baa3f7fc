// Changes to Notifee's Java, which is archived. Each names its file and the text that it replaces.

// A background catch-up ends by destroying React's context. Notifee went on believing in it, so the
// next event, such as a Reply, was handed to null.
const forgetEndedContext = [
  {
    file: 'HeadlessTask.java',
    from: '    UiThreadUtil.assertOnUiThread();\n',
    to: '    UiThreadUtil.assertOnUiThread();\n    forgetEndedContext(context);\n',
  },
  {
    file: 'HeadlessTask.java',
    from: '  private void drainTaskQueue(final ReactContext reactContext) {\n',
    to: '  private void drainTaskQueue(final ReactContext reactContext) {\n    mKnownContext = new java.lang.ref.WeakReference<>(reactContext);\n',
  },
  {
    file: 'HeadlessTask.java',
    from: '  public void stopAllTasks() {\n',
    to: `  private volatile java.lang.ref.WeakReference<ReactContext> mKnownContext;

  private void forgetEndedContext(Context context) {
    if (!mIsReactContextInitialized.get() || mKnownContext == null) return;
    ReactContext current = getReactContext(context);
    if (current != null && current == mKnownContext.get()) return;

    mIsReactContextInitialized.set(false);
    mIsInitializingReactContext.set(false);
    mWillDrainTaskQueue.set(false);
    mIsHeadlessJsTaskListenerRegistered.set(false);
    synchronized (mTaskQueue) {
      for (TaskConfig task : new ArrayList<>(mTaskQueue)) {
        if (task.getReactTaskId() > 0) mTaskQueue.remove(task);
      }
    }
  }

  public void stopAllTasks() {
`,
  },
];

// The service ended with its task, and React Native polls its timers every frame while a task
// runs. Now it lasts until stopForegroundService().
const outlastTask = {
  file: 'NotifeeEventSubscriber.java',
  from: 'eventMap, 0, foregroundServiceEvent::setCompletionResult);',
  to: 'eventMap, 0, null);',
};

module.exports = [...forgetEndedContext, outlastTask];
