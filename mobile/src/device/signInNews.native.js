// A phone runs one copy of the app, so there are no other tabs.
export const tellOtherTabs = () => {};

export const onSignInNews = () => () => {};
