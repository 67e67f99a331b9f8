export function PasteLinkScreen(): null {
  return null;
}
