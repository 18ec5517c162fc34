export function RouteList() {
  return null;
}
