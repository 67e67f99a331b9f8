export function AddStopsScreen(): null {
  return null;
}
