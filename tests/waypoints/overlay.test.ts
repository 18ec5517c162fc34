import { setUpServices } from "@tests/support/services";
import { receiveFromRenderer } from "@/chart/bridge";
import { waypointStore } from "@/records/stores";
import { showWaypointOverlay } from "@/waypoints/overlay";

async function editOneOfTenThousand() {
  const { storage } = await setUpServices();
  const waypoints = Array.from({ length: 10_000 }, (_, index) =>
    waypointStore.build({ name: `Mark ${index}`, lat: 42, lon: -70, icon: "fish", colour: "#F08A00" }),
  );
  await waypointStore.commit(() => ({ upserts: waypoints }));
  const removeOverlay = showWaypointOverlay();
  const messages: string[] = [];
  receiveFromRenderer(JSON.stringify({ type: "ready" }), (json) => messages.push(json));
  const setMany = jest.spyOn(storage, "setMany");

  await waypointStore.update(waypoints[5]?.id ?? "", { name: "Weed edge" });
  const result = {
    writtenEntries: setMany.mock.calls.flatMap(([entries]) => entries),
    messages: messages.map((json) => JSON.parse(json)),
  };
  removeOverlay();
  return result;
}

it("writes one record for one edit among 10,000 waypoints", async () => {
  expect((await editOneOfTenThousand()).writtenEntries).toHaveLength(1);
});

it("sends one change to the renderer for one edit among 10,000 waypoints", async () => {
  expect((await editOneOfTenThousand()).messages).toMatchObject([
    { type: "patchOverlay", upserts: [{ label: "Weed edge" }], removedIds: [] },
  ]);
});
