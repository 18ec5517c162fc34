import { capture } from "@tests/support/capture";
import { expect, test } from "@tests/support/phone";

test("failed start-up", async ({ phone, page }) => {
  await phone.open();
  await page.addInitScript(() => {
    const { getAllKeys } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAllKeys = () => {
      IDBObjectStore.prototype.getAllKeys = getAllKeys;
      throw new Error("database is locked");
    };
  });
  await page.reload();
  await expect(page.getByText("Couldn’t open your saved spots")).toBeVisible();
  await capture(phone, "startup-failed");

  await phone.press("Try again");
  await expect(page.getByRole("button", { name: "Menu" })).toBeVisible();
});
