export function HomeHeader(): null {
  return null;
}
