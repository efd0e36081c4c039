import { fillSignUpForm, generateInvite } from '../support/accountActions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';
import { getVisibleText, openApp, openTab, signIn, waitUntilSynced } from '../support/navigation';
import { buildLogin } from '../support/testCompany';

test('signed-out screens', async ({ page }) => {
  await openApp(page);
  await getField(page, 'E-mail').fill('office@example.com');
  await captureScreen(page, 'sign-in');
  await getField(page, 'Password').fill('wrong password');
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-error');

  await getButton(page, 'Forgot password?').click();
  await captureScreen(page, 'reset-request');
  await getButton(page, 'I already have a code').click();
  await expect(getField(page, 'New password')).toBeVisible();
  await captureScreen(page, 'reset-code');
  await getButton(page, 'Back').click();

  await getButton(page, 'Create a company').click();
  await captureScreen(page, 'sign-up-company');
  await getButton(page, /^Joining a team/).click();
  await getField(page, 'Invite code').fill('ABCD2345');
  await fillSignUpForm(page, buildLogin());
  await getButton(page, 'Join company').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-up-invite-error');
});

test('team as the admin', async ({ page, company }) => {
  await company.addMember('surveyor');
  await company.addMember('workshop');
  await company.http.post('/invites', { role: 'workshop', email: 'new.colleague@example.com' });
  await signIn(page, company.admin);
  await waitUntilSynced(page);
  await openTab(page, 'Team');
  await getButton(page, 'Invite').click();
  await captureScreen(page, 'team-invite-new');
  await getButton(page, 'Close').click();
  const code = await generateInvite(page, 'Surveyor');
  await captureScreen(page, 'team-invite-code');
  await getButton(page, 'Close').click();
  await expect(getVisibleText(page, code)).toBeVisible();
  await captureScreen(page, 'team');

  await getButton(page, /^Alex Morgan/).click();
  await captureScreen(page, 'team-last-admin');
  await getButton(page, 'Close').click();
  await getButton(page, /^Sofia Ricci/).click();
  await page.getByRole('radio', { name: 'Workshop' }).click();
  await page.context().setOffline(true);
  await getButton(page, 'Change role').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'team-member-offline');
  await getButton(page, 'Remove from team').click();
  await captureScreen(page, 'team-member-remove');
});

test('settings as the admin', async ({ page, company }) => {
  await signIn(page, company.admin);
  await waitUntilSynced(page);
  await openTab(page, 'Settings');
  await expect(getVisibleText(page, '4 mm')).toBeVisible();
  await captureScreen(page, 'settings');
  for (const [row, name] of [
    [/^Default kerf/, 'settings-kerf'],
    [/^Language/, 'settings-language'],
    [/^Drawings/, 'settings-drawings'],
  ]) {
    await getButton(page, row).click();
    await captureScreen(page, name);
    await getButton(page, 'Close').click();
  }
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings-sign-out');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Change password').click();
  await captureScreen(page, 'change-password');
  await getButton(page, 'Back').click();
  await getButton(page, 'Delete account').click();
  await expect(getButton(page, 'Delete account and company')).toBeVisible();
  await captureScreen(page, 'delete-account-last-admin');
});

test('team and settings as a workshop member, in Italian', async ({ page, company }) => {
  await signIn(page, await company.addMember('workshop'));
  await waitUntilSynced(page);
  await openTab(page, 'Settings');
  await getButton(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Italiano' }).click();
  await getButton(page, 'Elimina account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-read-only-it');
  await openTab(page, 'Squadra');
  await expect(getVisibleText(page, 'Alex Morgan')).toBeVisible();
  await captureScreen(page, 'team-read-only-it');
});
