import {
  callApi,
  createAccount,
  createEmail,
  openSignedIn,
  readSignInMail,
  requestSignInMail,
  revokePhoneSessions,
  signIn,
  type TestAccount,
} from "@tests/support/accounts";
import { expect, Phone, test } from "@tests/support/phone";
import type { Schemas } from "@/api/client";

async function openWelcome(phone: Phone): Promise<void> {
  await phone.install();
  await phone.press("Accept and continue");
}

async function createWaypoint(phone: Phone, name: string): Promise<void> {
  const fields = { name, lat: 42.3265, lon: -70.9203, icon: "fish", colour: "#F08A00" };
  await phone.page.evaluate((waypoint) => window.leadline.waypointStore.create(waypoint), fields);
}

function describeWaypoints(phone: Phone): Promise<string[]> {
  return phone.page.evaluate(() =>
    window.leadline.waypointStore.getAll().map(({ name, syncState }) => `${name}: ${syncState}`),
  );
}

async function getCloudNames({ token }: TestAccount): Promise<unknown[]> {
  const { items } = await callApi<Schemas["SyncPage"]>("GET", "/sync", undefined, token);
  return items.filter(({ kind }) => kind === "waypoint").map(({ content }) => content?.name);
}

test("acceptance 10: an offline edit goes from local to synced and updates the cloud copy", async ({ phone, page }) => {
  const account = await openSignedIn(phone);
  await createWaypoint(phone, "Weed edge");
  await expect.poll(() => getCloudNames(account)).toEqual(["Weed edge"]);

  await page.context().setOffline(true);
  await phone.openMenuItem("Saved");
  await phone.press(/^Weed edge/);
  await phone.press("Edit");
  await page.getByLabel("Name", { exact: true }).fill("Weed edge north");
  await phone.press("Save");
  await expect.poll(() => describeWaypoints(phone)).toEqual(["Weed edge north: local"]);
  await phone.openMenuItem("Saved");
  await expect(page.getByText("1 change to sync")).toBeVisible();
  expect(await getCloudNames(account)).toEqual(["Weed edge"]);

  await page.context().setOffline(false);

  await expect(page.getByText(/· synced \d\d:\d\d/)).toBeVisible();
  expect(await describeWaypoints(phone)).toEqual(["Weed edge north: synced"]);
  expect(await getCloudNames(account)).toEqual(["Weed edge north"]);
});

test("a spot saved on one phone appears on the other without a refresh", async ({ phone, browser }) => {
  const account = await openSignedIn(phone);
  await phone.openMenuItem("Saved");
  await expect(phone.page.getByText("No waypoints yet")).toBeVisible();
  const otherPhone = new Phone(await browser.newPage());
  await openSignedIn(otherPhone, account);

  await createWaypoint(otherPhone, "Finns Ledge");

  await expect(phone.page.getByRole("button", { name: /^Finns Ledge/ })).toBeVisible();
  await otherPhone.page.close();
});

test("signs in with the mailed code after a wrong one, and stays signed in after a restart", async ({
  phone,
  page,
}) => {
  const email = createEmail();
  await openWelcome(phone);
  const { code } = await requestSignInMail(phone, email);

  await page.getByLabel("Sign-in code").fill(code === "000000" ? "000001" : "000000");
  await expect(page.getByText("That code doesn’t match")).toBeVisible();
  await page.getByLabel("Sign-in code").pressSequentially(code);

  await expect(page.getByText(`Account created for ${email}`)).toBeVisible();
  await phone.restart();
  await phone.openMenuItem("Account");
  await expect(page.getByText("Everything is synced")).toBeVisible();
});

test("the mailed link signs in the phone that requested it", async ({ phone, page }) => {
  const email = `bass+${createEmail()}`;
  await openWelcome(phone);
  const { appPath } = await requestSignInMail(phone, email);

  await page.goto(appPath);

  await expect(page.getByText(`Account created for ${email}`)).toBeVisible();
  await expect(page.getByRole("button", { name: "Menu" })).toBeVisible();
});

test("a link that was requested elsewhere needs a confirmation", async ({ phone, page }) => {
  const email = createEmail();
  await callApi("POST", "/auth/link", { email });
  await phone.open();

  await page.goto((await readSignInMail(email)).appPath);

  await expect(page.getByText(`Sign in as ${email}?`)).toBeVisible();
  await phone.press("Sign in");
  await expect(page.getByText(`Account created for ${email}`)).toBeVisible();
});

test("a revoked session leads to sign-in, which can be dismissed and keeps the queue", async ({ phone, page }) => {
  const account = await openSignedIn(phone);
  await phone.setAirplaneMode(true);
  await createWaypoint(phone, "Weed edge");
  await revokePhoneSessions(account);

  await phone.setAirplaneMode(false);
  await phone.press("Not now");
  await phone.openMenuItem("Account");
  await phone.press("Sign in");
  await phone.press("Use a password");
  await page.getByLabel("Password", { exact: true }).fill(account.password);
  await phone.press("Sign in");

  await expect.poll(() => getCloudNames(account)).toEqual(["Weed edge"]);
});

test("a session that was revoked while the app was closed leads to sign-in at launch", async ({ phone, page }) => {
  const account = await openSignedIn(phone);
  await page.goto("about:blank");
  await revokePhoneSessions(account);

  await page.goto("/");

  await phone.press("Not now");
  await expect(page.getByRole("button", { name: "Menu" })).toBeVisible();
});

test("sign-out warns about unsynced changes, and the next account gets none of the records", async ({
  phone,
  page,
}) => {
  await openSignedIn(phone);
  await phone.setAirplaneMode(true);
  await createWaypoint(phone, "Secret spot");
  await phone.openMenuItem("Account");
  await phone.press("Sign out");
  await expect(page.getByText("1 change not synced yet")).toBeVisible();

  await phone.press("Sign out and lose changes");
  await phone.press("Sign in or create an account");
  await phone.setAirplaneMode(false);
  const nextAccount = await createAccount();
  await signIn(phone, nextAccount);

  await expect(page.getByText("Everything is synced")).toBeVisible();
  expect([...(await describeWaypoints(phone)), ...(await getCloudNames(nextAccount))]).toEqual([]);
});

test("changes the password, then deletes the account", async ({ phone, page }) => {
  const { email, password } = await openSignedIn(phone);
  const logIn = () => callApi<Schemas["Session"]>("POST", "/auth/login", { email, password: "a new password" });
  await phone.openMenuItem("Account");

  await phone.press("Change password");
  await page.getByLabel("Current password", { exact: true }).fill(password);
  await page.getByLabel("New password", { exact: true }).fill("a new password");
  await phone.press("Save password");
  await expect(page.getByText("Password saved")).toBeVisible();
  expect(await logIn()).toMatchObject({ isNewAccount: false });

  await phone.press("Delete account");
  await page.getByLabel("Type your e-mail to confirm").fill(email);
  await phone.press("Delete my account");
  await expect(page.getByText("Your spots are only on this phone")).toBeVisible();
  expect(await logIn()).toMatchObject({ isNewAccount: true });
});
