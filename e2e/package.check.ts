import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, test } from '@playwright/test';
import { ROOT } from '../scripts/lib/run.js';
import { freePort } from '../server/src/testing/throwaway-postgres';
import { signIn, Windows } from './harness/windows';

/** A user's shell: without what `npm run` adds, which points back at the checkout. */
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_(package|lifecycle)_|npm_config_(local_)?prefix|DATA)/.test(name),
  ),
);

const npm = (cwd, ...args) => execFileSync('npm', args, { cwd, env, encoding: 'utf8' }).trim();

const SOURCES = {
  pack: (folder) => join(folder, npm(ROOT, 'pack', '--silent', '--pack-destination', folder)),
  // What is committed, not the work tree.
  git: () => `git+${pathToFileURL(ROOT).href.replace(/\/$/, '')}`,
};

/** Signs in through the app, and calls the API with the token that it got. */
async function appUser(windows, name) {
  const page = await windows.phone();
  const [reply] = await Promise.all([page.waitForResponse('**/auth/social'), signIn(page, name)]);
  const headers = { authorization: `Bearer ${(await reply.json()).token}` };
  async function call(method, path, data) {
    const response = await page.request.fetch(path, { method, headers, data });
    expect(response.status(), await response.text()).toBe(200);
    return response.json();
  }
  return { page, call };
}

async function scoutAndReveal(windows) {
  const seeker = await appUser(windows, 'package-seeker');
  const recruiter = await appUser(windows, 'package-recruiter');
  const { industries, areas } = await seeker.call('GET', '/catalog');
  const company = { name: 'Packaged Goods', industry: industries[0].id, area: areas[0].id };
  await recruiter.call('POST', '/me/role', { role: 'recruiter', company });
  await seeker.call('POST', '/me/role', { role: 'seeker' });
  await seeker.call('PUT', '/me/profile', {
    fullName: 'Mika Sample',
    email: 'mika@example.com',
    skills: ['Origami folding'],
    schoolOrEmployer: '',
    jobTypes: [],
    areas: [],
    intro: '',
    visible: true,
  });

  const office = await windows.office('operator');
  await office.getByRole('button', { name: 'Verify Packaged Goods' }).click();
  await office.getByRole('dialog').getByRole('button', { name: 'Verify' }).click();
  await expect(office.getByRole('status')).toHaveText('Packaged Goods is verified.');

  const { items } = await recruiter.call('GET', '/seekers?skill=Origami+folding');
  const { publicCode } = items[0].seeker;
  const scout = await recruiter.call('POST', '/scouts', {
    publicCode,
    position: 'Folder',
    message: 'Join us',
  });
  await recruiter.page.goto('/app/scouts');
  await expect(recruiter.page.getByText(publicCode)).toBeVisible();
  await expect(recruiter.page.getByText('Mika Sample')).toBeHidden();
  await seeker.call('POST', `/scouts/${scout.id}/accept`);
  await expect(recruiter.page.getByText('Mika Sample')).toBeVisible();
}

for (const [source, specifier] of Object.entries(SOURCES)) {
  test(`the demo runs the main job when installed from ${source}`, async ({ browser }) => {
    const folder = mkdtempSync(join(tmpdir(), 'job-scouting-package-'));
    const PORT = String(await freePort());
    const windows = new Windows(browser, `http://127.0.0.1:${PORT}`);
    try {
      const flags = ['--global', '--prefix', folder, '--prefer-offline'];
      npm(folder, 'install', ...flags, specifier(folder));
      const demo = spawn(join(folder, 'bin/job-scouting'), ['demo'], {
        cwd: folder,
        env: { ...env, PORT },
        stdio: ['ignore', 'ignore', 'inherit'],
      });
      const exit = once(demo, 'exit');
      try {
        await expect(async () => expect((await fetch(`${windows.serverUrl}/health`)).ok).toBe(true)).toPass({
          timeout: 120_000,
        });
        await scoutAndReveal(windows);
        expect(windows.problems).toEqual([]);
      } finally {
        await windows.close();
        demo.kill();
        await exit;
      }
    } finally {
      rmSync(folder, { recursive: true });
    }
  });
}
