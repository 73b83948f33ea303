export function ImportReviewScreen(): null {
  return null;
}
