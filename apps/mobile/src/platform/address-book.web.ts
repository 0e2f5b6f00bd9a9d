/** A page cannot read the address book. */
export const addressBook = undefined;
