/** A page has no say in its tab's thumbnail, beyond the cover that it draws when hidden. */
export const hideInAppSwitcher: (hidden: boolean) => Promise<void> = () =>
    Promise.resolve();
