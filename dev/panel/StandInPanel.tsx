export function StandInPanel(): null {
  return null;
}
