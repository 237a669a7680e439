export function FactScreen(): null {
  return null;
}
