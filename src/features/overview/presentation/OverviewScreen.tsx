export function OverviewScreen(): null {
  return null;
}
