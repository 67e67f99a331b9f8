export function ComparePickerScreen(): null {
  return null;
}
