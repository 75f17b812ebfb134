/** Returns the first route, or null while it is not yet known. */
export function useInitialRouteName(): 'SignIn' | 'Tours' | null {
  return 'Tours';
}
