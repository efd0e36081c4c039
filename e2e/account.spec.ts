import { createProject, fillSignUpForm } from './support/accountActions';
import { expect, test } from './support/fixtures';
import { confirmDialog, getButton, getField } from './support/locators';
import { waitForMail } from './support/mail';
import { getVisibleText, openApp, openTab, signIn, waitUntilSynced } from './support/navigation';
import { buildLogin } from './support/testCompany';

test('acceptance 1: a new company shows the empty state and the create button', async ({
  page,
}) => {
  await openApp(page);
  await getButton(page, 'Create a company').click();
  await getField(page, 'Company name').fill('Ruiz Aluminio');
  await fillSignUpForm(page, buildLogin());
  await getButton(page, 'Create company').click();

  await expect(getVisibleText(page, 'No projects yet – create your first')).toBeVisible();
  await expect(getButton(page, 'New project')).toBeVisible();
});

test('field case 16: signs in with a padded address and finds "Baño"', async ({
  page,
  company,
}) => {
  await company.addProject([], { name: 'Baño' });
  await company.addProject([], { name: 'Kitchen', clientName: 'Elm Road School' });
  await signIn(page, { ...company.admin, email: ` ${company.admin.email.toUpperCase()} ` });
  await page.getByRole('searchbox').fill('bano');

  await expect(getButton(page, /^Kitchen/)).toBeHidden();
  await expect(getButton(page, /^Baño/)).toBeVisible();
});

test('resets a password with the mailed code', async ({ page, company, openDevice }) => {
  await openApp(page);
  await getField(page, 'E-mail').fill(company.admin.email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  const [code] = (await waitForMail(company.admin.email)).match(/^[A-Z2-9]{8}$/m);
  await getField(page, 'Code from the e-mail').fill(code.toLowerCase());
  await getField(page, 'New password').fill('a new password');
  await getButton(page, 'Save new password').click();

  await waitUntilSynced(page);
  await waitUntilSynced(await openDevice({ ...company.admin, password: 'a new password' }));
});

test('changing the password signs out only the other devices', async ({ company, openDevice }) => {
  const phone = await openDevice(company.admin);
  const tablet = await openDevice(company.admin);
  await openTab(phone, 'Settings');
  await getButton(phone, 'Change password').click();
  await getField(phone, 'Current password').fill(company.admin.password);
  await getField(phone, 'New password').fill('a new password');
  await getButton(phone, 'Save new password').click();

  await expect(getVisibleText(tablet, /^You were signed out/)).toBeVisible();
  await openTab(phone, 'Projects');
  await createProject(phone, 'Harbour Hotel', 'Annex');
  await expect(phone.getByRole('heading', { name: 'Annex' })).toBeVisible();
  await waitUntilSynced(phone);
});

test('keeps the chosen language after a restart', async ({ page, company }) => {
  await signIn(page, company.admin);
  await openTab(page, 'Settings');
  await getButton(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  await page.reload();

  await expect(getButton(page, 'Nuevo proyecto')).toBeVisible();
});

test('warns before signing out with unsynced work, and syncs it at the next sign-in', async ({
  page,
  company,
  openDevice,
}) => {
  await signIn(page, company.admin);
  await waitUntilSynced(page);
  await page.route('**/sync/push', (route) => route.abort());
  await createProject(page, 'Harbour Hotel', 'Annex');
  await getButton(page, 'Back').click();
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await expect(getVisibleText(page, /^3 changes are only on this device/)).toBeVisible();
  await confirmDialog(page, 'Sign out');
  await expect(getButton(page, 'Sign in')).toBeVisible();

  await page.unrouteAll();
  await signIn(page, company.admin);
  const tablet = await openDevice(company.admin);
  await expect(getButton(tablet, /^Annex/)).toBeVisible();
});

test("deleting a member's account keeps the company", async ({ company, openDevice }) => {
  await company.addProject();
  const surveyor = await openDevice(await company.addMember('surveyor'));
  const admin = await openDevice(company.admin);
  await openTab(admin, 'Team');
  await expect(getVisibleText(admin, 'Sofia Ricci')).toBeVisible();

  await openTab(surveyor, 'Settings');
  await getButton(surveyor, 'Delete account').click();
  await getButton(surveyor, 'Delete my account').click();
  await confirmDialog(surveyor, 'Delete');

  await expect(getVisibleText(surveyor, 'Your account has been deleted.')).toBeVisible();
  await expect(getVisibleText(admin, 'Sofia Ricci')).toBeHidden();
  await openTab(admin, 'Projects');
  await expect(getButton(admin, /^Ground floor/)).toBeVisible();
});

test("deleting the last admin's account deletes the company", async ({ company, openDevice }) => {
  const workshop = await openDevice(await company.addMember('workshop'));
  const admin = await openDevice(company.admin);
  await openTab(admin, 'Settings');
  await getButton(admin, 'Delete account').click();
  await getField(admin, 'Type “Northside Windows” to confirm').fill('Northside Windows');
  await getButton(admin, 'Delete account and company').click();
  await confirmDialog(admin, 'Delete');

  await expect(getVisibleText(admin, 'Your account has been deleted.')).toBeVisible();
  await expect(getVisibleText(workshop, /^You were signed out/)).toBeVisible();
  await getField(admin, 'E-mail').fill(company.admin.email);
  await getField(admin, 'Password').fill(company.admin.password);
  await getButton(admin, 'Sign in').click();
  await expect(getVisibleText(admin, 'The e-mail or password is wrong.')).toBeVisible();
});
