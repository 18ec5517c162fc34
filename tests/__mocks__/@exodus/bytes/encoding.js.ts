/**
 * Loads the real library. Under Node it expects Node's TextDecoder, which jest-expo replaces with
 * Expo's UTF-8 one. On a phone the library detects that one and uses its own decoders.
 */
const expoTextDecoder = globalThis.TextDecoder;
globalThis.TextDecoder = jest.requireActual("node:util").TextDecoder;
module.exports = jest.requireActual("@exodus/bytes/encoding.js");
globalThis.TextDecoder = expoTextDecoder;
