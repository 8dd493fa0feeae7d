import { expect, type Locator, type Page } from '@playwright/test';

type Scope = Page | Locator;

export function button(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function field(scope: Scope, name: string): Locator {
  return scope.getByRole('textbox', { name, exact: true });
}

/** The screens lower in the stack stay in the page, hidden. */
export function shown(scope: Scope, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true });
}

export function figure(page: Page, name: 'available-balance' | 'pending-balance' | 'reward'): Locator {
  return page.getByTestId(name).filter({ visible: true });
}

/** The field is marked invalid, and the message is the one that a screen reader gives with it. */
export async function expectErrorBeside(scope: Scope, name: string, message: string | RegExp): Promise<void> {
  await expect(field(scope, name)).toHaveAttribute('aria-invalid', 'true');
  await expect(field(scope, name)).toHaveAccessibleDescription(message);
}

/** Waits until the dialog has faded in, since contrast cannot be judged before. */
export async function openedDialog(page: Page, title: string | RegExp): Promise<Locator> {
  const dialog = page.getByRole('dialog', { name: title });
  await expect(dialog.getByLabel(title)).toHaveCSS('opacity', '1');
  return dialog;
}
