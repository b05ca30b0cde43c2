import { maybeCompleteAuthSession } from 'expo-web-browser';

/**
 * In a browser, the sign-in popup ends on the app's own address. There this hands the answer to the window
 * that opened it and gives true, and the app need not start.
 */
export const completeSignInPopup = (): boolean =>
  // The library alone would also take an ordinary reload during sign-in for the popup.
  new URLSearchParams(location.hash.slice(1)).has('state') && maybeCompleteAuthSession().type === 'success';
