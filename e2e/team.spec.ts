import { generateInvite, joinCompany } from './support/accountActions';
import { expect, test } from './support/fixtures';
import { confirmDialog, getButton, getField } from './support/locators';
import { waitForMail } from './support/mail';
import { getVisibleText, openTab, signIn } from './support/navigation';
import { buildLogin } from './support/testCompany';

test.beforeEach(async ({ page, company }) => {
  await signIn(page, company.admin);
  await openTab(page, 'Team');
});

test('acceptance 10: an invite code admits one user to the shared projects', async ({
  page,
  company,
  openDevice,
}) => {
  await company.addProject();
  const code = await generateInvite(page, 'Surveyor');

  const newUser = await openDevice();
  await joinCompany(newUser, buildLogin('surveyor'), code);
  await expect(getButton(newUser, /^Ground floor/)).toBeVisible();

  const secondUser = await openDevice();
  await joinCompany(secondUser, buildLogin('workshop'), code);
  await expect(getVisibleText(secondUser, /^This code has already been used/)).toBeVisible();
});

test('field case 16: joins with a mailed code typed in lower case with a space', async ({
  page,
  openDevice,
}) => {
  const login = buildLogin('workshop');
  await generateInvite(page, 'Workshop');
  await getField(page, 'Or send it by e-mail').fill(login.email);
  await getButton(page, 'Send').click();
  await expect(getVisibleText(page, `Sent to ${login.email}`)).toBeVisible();
  await getButton(page, 'Close').click();

  const [code] = (await waitForMail(login.email)).match(/^[A-Z2-9]{8}$/m);
  const typedCode = `${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase();
  await joinCompany(await openDevice(), login, typedCode);

  await expect(getButton(page, /^Walter Ortega, Workshop/)).toBeVisible();
  await expect(getVisibleText(page, /^No open invites/)).toBeVisible();
});

test('a revoked code admits no one', async ({ page, openDevice }) => {
  const code = await generateInvite(page, 'Surveyor');
  await getButton(page, 'Revoke invite').click();
  await expect(getVisibleText(page, 'Invite revoked')).toBeVisible();

  const newUser = await openDevice();
  await joinCompany(newUser, buildLogin('surveyor'), code);
  await expect(getVisibleText(newUser, /^This code is not valid/)).toBeVisible();
});

test("a role change reaches the member's device", async ({ page, company, openDevice }) => {
  const member = await openDevice(await company.addMember('surveyor'));
  await expect(getButton(member, 'New project')).toBeVisible();

  await getButton(page, /^Sofia Ricci/).click();
  await page.getByRole('radio', { name: 'Workshop' }).click();
  await getButton(page, 'Change role').click();

  await expect(getButton(page, /^Sofia Ricci, Workshop/)).toBeVisible();
  await expect(getButton(member, 'New project')).toBeHidden();
});

test('a removed member is signed out', async ({ page, company, openDevice }) => {
  const member = await openDevice(await company.addMember('surveyor'));

  await getButton(page, /^Sofia Ricci/).click();
  await getButton(page, 'Remove from team').click();
  await confirmDialog(page, 'Remove');

  await expect(getVisibleText(member, /^You were signed out/)).toBeVisible();
  await expect(getButton(page, /^Sofia Ricci/)).toBeHidden();
});
