export function ProjectResourcesScreen(): null {
  return null;
}
