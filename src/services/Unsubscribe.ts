/** Removes the listener, or ends the registration, whose creation returned it. */
export type Unsubscribe = () => void;
