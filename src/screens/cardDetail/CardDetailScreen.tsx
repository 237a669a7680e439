export function CardDetailScreen(): null {
  return null;
}
