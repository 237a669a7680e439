export function ExplainerScreen(): null {
  return null;
}
