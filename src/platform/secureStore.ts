export type SecureStore = object;

export function createNativeSecureStore(): SecureStore {
  return {};
}
