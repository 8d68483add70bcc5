export function HouseScreen(): null {
  return null;
}
