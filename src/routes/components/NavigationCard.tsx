/** Card. */
export function NavigationCard() {
  return null;
}
