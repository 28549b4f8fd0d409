import { expect, test } from '@playwright/test';
import { openApp } from '../support/previewApp';

async function openFromMe(page, title, options) {
  const app = await openApp(page, { scenario: 'week20', ...options });
  await app.openTab('Me');
  await app.press(title);
  return app;
}

async function addWeight(app, text) {
  await app.press('Add weight');
  await app.fill('Weight in kg', text);
  await app.press('Save');
}

async function recordFiveSeconds(app) {
  await app.press('Record');
  await expect(app.page.getByRole('timer')).toHaveText(/0:0[5-9]/);
}

async function expectPlaybackProgress(page) {
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]\d/);
}

test('acceptance check 5: a denied microphone shows an explanation and a settings link', async ({ page }) => {
  const app = await openFromMe(page, 'Voices', { fault: 'microphoneDenied' });

  await app.press('Record');

  await expect(app.getText('allow Adebar to use the microphone')).toBeVisible();
  await expect(app.getControl('button', 'Open phone settings')).toBeVisible();
  await app.press('Close');
  await expect(app.getText('The voices of your family')).toBeVisible();
});

test('acceptance check 6: a named recording of 5 s appears in the list and plays', async ({ page }) => {
  const app = await openFromMe(page, 'Voices');

  await recordFiveSeconds(app);
  await app.press('Stop and save');
  await app.fill('Name', 'Good night');
  await app.press('Save');
  await app.press('Play: Good night');

  await expectPlaybackProgress(page);
  await expect(page.getByRole('progressbar')).toBeHidden();
  await expect(app.getText('could not be played')).toBeHidden();
});

test('a recording plays after the app was killed while recording', async ({ page }) => {
  await recordFiveSeconds(await openFromMe(page, 'Voices'));

  const app = await openFromMe(page, 'Voices');
  await app.press('Play: Recording of 10 Jan');

  await expectPlaybackProgress(page);
});

test('full storage stops the recording and keeps it', async ({ page }) => {
  const app = await openFromMe(page, 'Voices', { fault: 'storageFull' });

  await app.press('Record');
  await expect(app.getText('storage is full')).toBeVisible();
  await app.press('Save');

  await expect(app.getControl('button', 'Play: Recording of 10 Jan')).toBeVisible();
});

test('acceptance check 9: 251 is refused; 68.4 is saved and the chart shows the point', async ({ page }) => {
  const app = await openFromMe(page, 'Weight');

  await addWeight(app, '251');
  await expect(app.getText('Enter a weight between 30 and 250 kg.')).toBeVisible();
  await app.fill('Weight in kg', '68.4');
  await app.press('Save');

  await expect(app.getControl('img', 'one entry: 68.4 kg').locator('circle').first()).toBeVisible();
});

test('a tap on the chart reads out the nearest entry', async ({ page }) => {
  const app = await openFromMe(page, 'Weight', { scenario: 'typical' });

  await app.getControl('img', 'Weight chart').click({ position: { x: 45, y: 80 } });

  await expect(page.getByText('63.8', { exact: true })).toBeVisible();
});

for (const timezoneId of ['Asia/Tokyo', 'America/New_York']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a weight added at 00:30 gets the local date', async ({ page }) => {
      const app = await openFromMe(page, 'Weight', { now: '2027-01-10T00:30' });

      await addWeight(app, '68,4');

      await expect(app.getControl('img', '68.4 kg on 10 January 2027')).toBeVisible();
    });
  });
}

test('acceptance check 10: seven taps are saved with their duration and without a judgment', async ({
  page,
}) => {
  const app = await openFromMe(page, 'Movements');

  await app.press('Start session');
  await app.getControl('button', 'Tap for each movement').click({ clickCount: 7 });
  await app.press('Finish');

  await expect(app.getText('7 movements')).toBeVisible();
  await expect(page.getByText(/^09:0\d\s• (\d+ min )?\d+ s$/)).toBeVisible();
  await expect(app.getText('This log gives no assessment')).toBeVisible();
  await expect(page.getByText(/\b(normal|healthy|goal|well done)\b/i).filter({ visible: true })).toHaveCount(
    0,
  );
});

test('deleting all data returns to onboarding, also after a reload', async ({ page }) => {
  const app = await openFromMe(page, 'Settings', { scenario: 'typical' });

  await app.press('Delete all data');
  await app.fill('to confirm', ' Delete ');
  await app.press('Delete everything');
  await expect(app.getText('Welcome to Adebar')).toBeVisible();
  await page.reload();

  await expect(app.getText('Welcome to Adebar')).toBeVisible();
});

for (const { logTitle, oldestDayLabel } of [
  { logTitle: 'Weight', oldestDayLabel: '24 August 2026' },
  { logTitle: 'Movements', oldestDayLabel: '23 August 2026' },
]) {
  test(`the ${logTitle} log scrolls to the oldest of 300 entries`, async ({ page }) => {
    const app = await openFromMe(page, logTitle, { scenario: 'benchmarkUsual' });
    await page.mouse.move(195, 500);

    await expect(async () => {
      await page.mouse.wheel(0, 4000);
      await expect(app.getText(oldestDayLabel)).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0], timeout: 60_000 });
  });
}

test('a list does not crash on a resize while it opens on a slow device', async ({ page }) => {
  const app = await openApp(page, { scenario: 'typical' });
  await app.openTab('Me');
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 4 });

  // A resize does not always fall inside the list's render, so the list opens several times.
  for (let attempt = 0; attempt < 4; attempt += 1) {
    await app.press('Weight');
    for (const height of [1100, 844, 1100]) await page.setViewportSize({ width: 390, height });

    await expect(app.getText('63.8 kg')).toBeVisible();
    await app.press('Back');
  }
});
