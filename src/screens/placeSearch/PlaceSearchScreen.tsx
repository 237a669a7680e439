export function PlaceSearchScreen(): null {
  return null;
}
