export type Files = object;

export function createNativeFiles(): Files {
  return {};
}
