export function SkyScreen(): null {
  return null;
}
