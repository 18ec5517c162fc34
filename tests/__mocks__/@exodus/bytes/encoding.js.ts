/**
 * Loads the real library as a phone does. With Node's Buffer in scope, it would take
 * Expo's TextDecoder, which reads UTF-8 only, for Node's own and fail to load.
 */
const nodeBuffer = globalThis.Buffer;
Reflect.deleteProperty(globalThis, "Buffer");
module.exports = jest.requireActual("@exodus/bytes/encoding.js");
globalThis.Buffer = nodeBuffer;
