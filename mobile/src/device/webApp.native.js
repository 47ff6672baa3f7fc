/** A phone app is installed and updated by the system. */
export const startWebApp = () => {};
