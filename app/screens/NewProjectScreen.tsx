export function NewProjectScreen(): null {
  return null;
}
