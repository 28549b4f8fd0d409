import { expect, test } from '@playwright/test';
import { openApp } from '../support/previewApp';

async function completeOnboarding(app) {
  await app.press('Continue');
  await app.pickDate('Due date', '2027-05-30', -2);
  await app.press('Continue');
  await app.getText('Who uses this phone?').waitFor();
  await app.press('Continue');
  await app.press('I understand');
}

async function openOverdueTask(page) {
  const app = await openApp(page, { scenario: 'typical' });
  await app.openTab('Plan');
  await app.press('Work,', 'tab');
  await app.press(app.getRecord('tasks', 'tell-employer').title);
  return app;
}

test('acceptance check 1: onboarding leads to week 20, day 0 and 140 days, also after a restart', async ({
  page,
}) => {
  const app = await openApp(page);
  await completeOnboarding(app);
  await app.getText('Week 20, day 0').waitFor();

  await page.reload();

  await expect(app.getText('Week 20, day 0')).toBeVisible();
  await expect(app.getControl('button', '140 days to go')).toBeVisible();
});

for (const timezoneId of ['Asia/Tokyo', 'America/New_York']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('at 00:30 the clock shows 20+0, 140 days and 30 May', async ({ page }) => {
      const app = await openApp(page, { now: '2027-01-10T00:30' });

      await completeOnboarding(app);

      await expect(app.getText('SSW 20+0')).toBeVisible();
      await expect(app.getControl('button', '140 days to go due 30 May')).toBeVisible();
    });
  });
}

test('acceptance check 2: an ultrasound tomorrow is on Home and has ultrasound guidance', async ({
  page,
}) => {
  const app = await openApp(page, { scenario: 'week20' });
  await app.press('Add appointment');
  await app.getControl('combobox', 'Type').selectOption('ultrasound');
  await app.pickDate('Date', '2027-01-11');
  await app.press('Save');

  await app.press('Ultrasound Tomorrow, 09:00');

  await expect(app.getText('checks the heartbeat and measures the baby')).toBeVisible();
});

test('acceptance check 3: a series of three is added and deleted whole', async ({ page }) => {
  const app = await openApp(page, { scenario: 'week20' });
  const appointmentRows = page.getByRole('button', { name: /^Checkup .*09:00/ });
  await app.openTab('Calendar');
  await app.press('Add series');
  await app.pickDate('First date', '2027-01-18');
  await app.press('Save');
  await expect(appointmentRows).toHaveCount(3);

  await appointmentRows.first().click();
  await app.press('Delete');
  await app.press('Whole series');

  await expect(app.getText('No appointments yet')).toBeVisible();
});

test('acceptance check 4: marking an overdue task done clears its marker and lists related tasks', async ({
  page,
}) => {
  const app = await openOverdueTask(page);
  await expect(app.getText('Overdue')).toBeVisible();

  await app.press('Mark as done');

  await expect(page.getByText(/^Overdue/)).toHaveCount(0);
  await expect(app.getText('Related next steps')).toBeInViewport();
});

test('acceptance check 12: offline, a link shows the message and the app stays usable', async ({
  page,
  context,
}) => {
  const app = await openOverdueTask(page);
  await context.setOffline(true);

  await app.press(
    app.getRecord('resources', app.getRecord('tasks', 'tell-employer').linkIds[0]).title,
    'link',
  );
  await app.press('Back');

  await expect(app.getText('No connection; link will open when online')).toBeVisible();
  await expect(app.getControl('heading', 'Your plan')).toBeVisible();
});

test('choosing Arabic continues onboarding right to left', async ({ page }) => {
  const app = await openApp(page);

  await app.press('العربية', 'radio');
  await page.getByRole('button').last().click();

  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '2');
});
