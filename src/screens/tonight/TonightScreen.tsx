export function TonightScreen(): null {
  return null;
}
