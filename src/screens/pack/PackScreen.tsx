export function PackScreen(): null {
  return null;
}
