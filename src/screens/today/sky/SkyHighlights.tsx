export function SkyHighlights(): null {
  return null;
}
