export function ProjectSettingsScreen(): null {
  return null;
}
