/** A phone reports its insets with its first layout, under the splash screen. */
export const firstWindowMetrics = () => undefined;
