export function ResourcesScreen(): null {
  return null;
}
