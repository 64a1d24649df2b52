/** A phone asks with its own alert, so there is nothing to draw. */
export const ConfirmDialog = (): null => null;
