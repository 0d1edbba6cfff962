// Takes the manual's pictures from the demo's fictional sample data.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pageOf } from '@job-scouting/contract/fields';
import { scout as scoutSchema } from '@job-scouting/contract/scouts';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { ROOT } from '../scripts/lib/run.js';
import { recruiterAccount, seekerAccount } from '../server/src/demo/sample/people';
import { startTestServer } from '../server/src/testing/server';
import { Windows } from './harness/windows';
import config from './playwright.config';

const FOLDER = join(ROOT, 'docs/pictures');
const PHONE = { width: 440, height: 952, gap: 28 };
const SHARP_TEXT = { deviceScaleFactor: 2, locale: 'en-US', timezoneId: 'Asia/Tokyo' };

const server = await startTestServer({ sampleData: true });
const browser = await chromium.launch(config.use?.launchOptions);
const windows = new Windows(browser, server.url);

async function openPhone(account: string, path: string, shows: string | RegExp) {
  const page = await windows.phone(account, { path, ...SHARP_TEXT });
  await page.getByText(shows).filter({ visible: true }).first().waitFor();
  return page;
}

async function capture(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  // Pictures fade in and sheets slide, by script.
  await page.waitForTimeout(1500);
  return sharp(await page.screenshot({ animations: 'disabled' }));
}

async function framedPhone(page: Page, colorScheme: 'light' | 'dark') {
  const { width, height } = PHONE;
  const outline = (paint: string) =>
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="28" ${paint}/></svg>`,
    );
  return (await capture(page, colorScheme))
    .resize(width, height)
    .composite([
      { input: outline(''), blend: 'dest-in' },
      { input: outline('fill="none" stroke="gray" stroke-width="2"') },
    ])
    .toBuffer();
}

async function saveRow(pages: Page[], colorScheme: 'light' | 'dark') {
  const phones = await Promise.all(pages.map((page) => framedPhone(page, colorScheme)));
  await sharp(phones, { join: { across: phones.length, shim: PHONE.gap, background: 'transparent' } })
    .webp({ quality: 88 })
    .toFile(join(FOLDER, `app-${colorScheme}.webp`));
}

try {
  await mkdir(FOLDER, { recursive: true });
  const seeker = seekerAccount(0);
  const { items } = pageOf(scoutSchema).parse(await (await server.account(seeker)).get('/scouts'));
  const scout = items.find(({ status }) => status === 'read');
  if (!scout) throw new Error('The sample has no scout that is read and still open.');

  const search = await openPhone(recruiterAccount(1), 'search', ' people');
  await search.getByLabel('Keywords or a code').fill('golang postgres');
  const favorites = await openPhone(seeker, 'my-area', 'Favorited you');
  const chat = await openPhone(seeker, `scouts/${scout.id}/chat`, 'three days a week');
  await chat.getByRole('textbox', { name: 'Message' }).fill('That suits me. Who would I work with?');
  await chat.getByRole('button', { name: 'Send', exact: true }).click();
  await openPhone(recruiterAccount(1), `scouts/${scout.id}/chat`, 'That suits me');
  const accepting = await openPhone(seeker, `scouts/${scout.id}`, scout.position);
  await accepting.getByRole('button', { name: 'Accept', exact: true }).click();
  for (const colorScheme of ['light', 'dark'] as const)
    await saveRow([search, favorites, chat, accepting], colorScheme);

  const office = await windows.office('operator', { viewport: { width: 1200, height: 800 }, ...SHARP_TEXT });
  await office.getByText('Sign-ups').first().waitFor();
  await (
    await capture(office, 'light')
  )
    .resize(1500)
    .webp({ quality: 85 })
    .toFile(join(FOLDER, 'back-office.webp'));
} finally {
  await browser.close();
  await server.close();
}
