import { readFileSync } from 'node:fs';
import type { Locator, Page } from '@playwright/test';

const LONG_PRESS_DURATION_MS = 900;

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

export function getControl(page: Page, role: Role, name: Name): Locator {
  return page.getByRole(role, { name, exact: true });
}

/** Ignores the screens that are lower in the navigation stack. */
export function getVisibleText(page: Page, text: Name): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function pressButton(page: Page, name: Name): Promise<void> {
  return getControl(page, 'button', name).click();
}

export function longPressControl(control: Locator): Promise<void> {
  return control.click({ delay: LONG_PRESS_DURATION_MS });
}

export function enterText(page: Page, name: Name, text: string): Promise<void> {
  return getControl(page, 'textbox', name).fill(text);
}

/** Presses the button that opens the file dialog, and picks a file in it. */
export async function pickFile(
  page: Page,
  buttonName: Name,
  fileName: string,
  content: string | Buffer,
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles({
    name: fileName,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

export function getClassCard(page: Page, className: string): Locator {
  return getControl(page, 'button', new RegExp(`^${className} ·`));
}

export function openClass(page: Page, className: string): Promise<void> {
  return getClassCard(page, className).click();
}

/** Starts on Classes and ends on the Class Detail of the new class. */
export async function createClass(
  page: Page,
  className: string,
): Promise<void> {
  await pressButton(page, 'Create class');
  await enterText(page, 'Class name', className);
  await pressButton(page, 'Save');
}

export function getStudentToggle(page: Page, rollNo: number): Locator {
  return getControl(page, 'checkbox', new RegExp(`, Roll ${rollNo},`));
}

/** Starts on Export PDF. Returns the tab that shows the report. */
export async function shareReport(page: Page): Promise<Page> {
  const [reportTab] = await Promise.all([
    page.waitForEvent('popup'),
    pressButton(page, 'Share PDF'),
  ]);
  return reportTab;
}

/** Starts on Settings. Returns the saved file. */
export async function saveBackup(
  page: Page,
): Promise<{ fileName: string; content: Buffer }> {
  await pressButton(page, 'Back up data');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Save to a file'),
  ]);
  return {
    fileName: download.suggestedFilename(),
    content: readFileSync(await download.path()),
  };
}
