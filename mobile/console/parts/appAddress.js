export const appAddress = (publicUrl) => `${publicUrl ?? window.location.origin}/app/`;

export const openInbox = () => window.location.assign('/app/');
