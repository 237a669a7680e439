export function SeasonScreen(): null {
  return null;
}
