export function FilterChips(_props: { showsSearch?: boolean; isOverMap?: boolean }): null {
  return null;
}
