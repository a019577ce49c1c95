import { expect, type Locator, type Page } from '@playwright/test';

import { getSignInCode } from '@/test/server/mail';

/** Ignores the screens that the navigator keeps mounted behind the open one. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).click();
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function pressTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Completes the email step of the open sign-in screen. */
export async function requestCode(page: Page, email: string): Promise<void> {
  await fillField(page, 'Email', email);
  await pressButton(page, 'Email me a code');
  await expect(page.getByText('Check your email')).toBeVisible();
}

/** Creates an account through the open sign-in screen and the welcome screen. */
export async function signUp(page: Page, email: string, displayName: string): Promise<void> {
  await requestCode(page, email);
  await fillField(page, 'Code', await getSignInCode(email));
  await fillField(page, 'Your name', displayName);
  await pressButton(page, 'Continue');
}

/** Creates "Lindqvist family" and its Lake House from the empty group picker. */
export async function submitGroupAndProperty(page: Page): Promise<void> {
  await pressButton(page, 'Create a family');
  await fillField(page, 'Family name', 'Lindqvist family');
  await pressButton(page, 'Create family');
  await pressButton(page, 'Add property');
  await fillField(page, 'Name', 'Lake House');
  await pressButton(page, 'Save');
}
