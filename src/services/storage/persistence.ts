/** Whether the system may clear the app's storage unasked. A phone never does. */
export const mayBeCleared = async (): Promise<boolean> => false;
