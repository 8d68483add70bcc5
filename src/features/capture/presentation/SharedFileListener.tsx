export function SharedFileListener(): null {
  return null;
}
