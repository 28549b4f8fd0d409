import { expect, test } from '@playwright/test';
import { openApp } from '../support/previewApp';
import { confirmCode, connectApps, openSecondApp } from '../support/syncSteps';

async function openApps(page) {
  const mother = await openApp(page, { scenario: 'week20' });
  return [mother, await openSecondApp(mother, { scenario: 'noDate' })];
}

async function closeResults(apps) {
  for (const app of apps) await app.getText('Both phones are up to date').waitFor();
  for (const app of apps) await app.press('Done');
}

async function pairApps(apps) {
  await connectApps(...apps);
  await Promise.all(apps.map(confirmCode));
  await closeResults(apps);
}

async function syncApps(apps) {
  await connectApps(...apps);
  await closeResults(apps);
}

/** Adds an appointment tomorrow at 09:00. `textsByLabel` fills the form. */
async function addAppointment(app, textsByLabel) {
  await app.openTab('Calendar');
  await app.press('Add appointment');
  await app.pickDate('Date', '2027-01-11');
  for (const [label, text] of Object.entries(textsByLabel)) await app.fill(label, text);
  await app.press('Save');
}

async function renameAppointment(app, oldTitle, newTitle) {
  await app.openTab('Calendar');
  await app.press(oldTitle);
  await app.press('Edit appointment');
  await app.fill('Title', newTitle);
  await app.press('Save');
  await app.getControl('heading', newTitle).waitFor();
  await app.press('Back');
}

test('acceptance check 7: the partner sees type, title, time and location, but no note', async ({ page }) => {
  const [mother, partner] = await openApps(page);
  await pairApps([mother, partner]);
  await addAppointment(mother, {
    Title: 'Week 20 visit',
    Location: 'Klinikum',
    'Private note': 'Ask about iron',
  });

  await syncApps([mother, partner]);
  await expect(partner.getText(partner.t('me.voices.noRecordings'))).toBeVisible();
  await partner.openTab('Calendar');
  await partner.press('Week 20 visit');

  for (const text of ['Checkup', '09:00', 'Klinikum']) await expect(partner.getText(text)).toBeVisible();
  await expect(partner.getText('Ask about iron')).toHaveCount(0);
});

test("acceptance check 8: after both edit a title, both show the partner's later one", async ({ page }) => {
  const apps = await openApps(page);
  const [mother, partner] = apps;
  await addAppointment(mother, { Title: 'Week 20 visit' });
  await pairApps(apps);
  await renameAppointment(mother, 'Week 20 visit', 'Title by mother');
  await renameAppointment(partner, 'Week 20 visit', 'Title by partner');

  await syncApps(apps);

  for (const app of apps) {
    await app.openTab('Calendar');
    await expect(app.getControl('button', 'Title by partner')).toBeVisible();
    await expect(app.getText('Title by mother')).toHaveCount(0);
  }
});

test('a partner who skipped the date gets it, and a title with markup, as typed', async ({ page }) => {
  const title = "'); DROP TABLE <b>{{x}} $t(a)";
  const [mother, partner] = await openApps(page);
  await addAppointment(mother, { Title: title });

  await pairApps([mother, partner]);
  await partner.openTab('Home');

  await expect(partner.getText('Week 20, day 0')).toBeVisible();
  await expect(partner.getText(title)).toBeVisible();
});

/** Runs in the page. Returns the digits of `element` as they appear from left to right. */
function readDigitsLeftToRight(element) {
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  const digits = [];
  while (walker.nextNode()) {
    for (const { 0: digit, index } of walker.currentNode.data.matchAll(/\d/g)) {
      const range = document.createRange();
      range.setStart(walker.currentNode, index);
      range.setEnd(walker.currentNode, index + 1);
      digits.push({ digit, left: range.getBoundingClientRect().left });
    }
  }
  return digits.sort((first, second) => first.left - second.left).map(({ digit }) => digit);
}

test('an Arabic and an English phone show the code in the same order', async ({ page }) => {
  const arabicApp = await openApp(page, { scenario: 'week20', language: 'ar' });
  const apps = [arabicApp, await openSecondApp(arabicApp, { scenario: 'noDate' })];

  await connectApps(...apps);

  const [arabicDigits, englishDigits] = await Promise.all(
    apps.map((app) =>
      app.getControl('group', app.t('sync.code.label', { digits: '' })).evaluate(readDigitsLeftToRight),
    ),
  );
  expect(arabicDigits).toHaveLength(6);
  expect(arabicDigits).toEqual(englishDigits);
});
