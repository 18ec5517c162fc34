import { createTestServices } from "@tests/support/services";
import { openLiveChannel } from "@/sync/liveChannel";

let sockets: FakeWebSocket[];

class FakeWebSocket {
  onmessage?: ((event: { data: string }) => void) | null;
  onclose?: (() => void) | null;

  constructor(
    readonly url: string,
    readonly subprotocols: string[],
  ) {
    sockets.push(this);
  }

  close() {
    this.onclose?.();
  }
}

function openChannel() {
  sockets = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  const services = createTestServices({ apiUrl: "https://api.example.com" });
  const onNotice = jest.fn();
  return { clock: services.clock, onNotice, close: openLiveChannel(services, "token", onNotice) };
}

test("sends the token as a subprotocol, and passes each notice on", () => {
  const { onNotice } = openChannel();

  sockets[0]?.onmessage?.({ data: '{"cursor":"7"}' });

  expect(sockets).toMatchObject([{ url: "wss://api.example.com/sync/live", subprotocols: ["bearer", "token"] }]);
  expect(onNotice.mock.calls).toEqual([[{ cursor: "7" }]]);
});

test("reconnects after the server closes the connection", () => {
  const { clock } = openChannel();

  sockets[0]?.close();
  clock.advance(2000);

  expect(sockets).toHaveLength(2);
});

test("does not reconnect once it is closed during the backoff", () => {
  const { clock, close } = openChannel();
  sockets[0]?.close();

  close();
  clock.advance(600_000);

  expect(sockets).toHaveLength(1);
});
