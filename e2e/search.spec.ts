import { expect, expectAccessible, test } from './harness';
import { button, field, inSheet, tab, text, toast } from './harness/controls';

const cards = (page) => page.getByTestId(/^seeker-/).filter({ visible: true });
const expectCards = (page, ...seekers) =>
  expect(cards(page)).toHaveText(seekers.map(({ publicCode }) => new RegExp(publicCode)));
const choose = (page, name, option) => page.getByRole('combobox', { name }).selectOption(option);

async function paste(page, box, pasted) {
  await box.focus();
  await page.keyboard.insertText(pasted);
}

test('a recruiter finds people in their own words, sees why, passes, and saves the search', async ({
  server,
  phone,
}) => {
  const both = await server.seeker({
    skills: ['Figma', 'golang', 'ポスグレ'],
    intro: 'I like tea. I build back-end services.',
  });
  const one = await server.seeker({ skills: ['Go', 'Rust'], intro: 'サーバーサイドを五年担当しました。' });
  const newest = await server.seeker({ skills: ['Postgres 15', 'PHP'], intro: 'Backend work for shops.' });
  await server.seeker({ skills: ['Go'], intro: 'Command-line tools.' });
  const page = await phone(await server.recruiter(), { path: 'search' });

  await field(page, 'Keywords or a code').fill('backend');
  await choose(page, 'Job type', 'engineering');
  await button(page, 'Skills').click();
  await tab(page, 'Any of').click();
  await paste(page, field(page, 'Search by skill'), 'Go\nPostgreSQL');
  await expect(inSheet(page, 'Remove Any: PostgreSQL')).toBeVisible();
  await expectAccessible(page);
  await inSheet(page, 'Show 3 people').click();
  await expectCards(page, both, newest, one);
  await expect(cards(page).first()).toContainText(/golang.*ポスグレ.*Figma.*I build back-end services/);
  await expect(cards(page).last()).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await button(page, /^Sorted by Best match/).click();
  await expectCards(page, newest, one, both);

  await button(page, `Pass on ${newest.publicCode}`).dblclick({ delay: 100 });
  await expect(text(page, '2 people')).toBeVisible();
  await button(page, `Undo pass on ${newest.publicCode}`).click();
  await expect(text(page, '3 people')).toBeVisible();
  await button(page, `Pass on ${one.publicCode}`).click();
  await cards(page).first().click();
  await expect(button(page, 'Send scout')).toBeVisible();
  await button(page, 'Back').click();
  await expect(cards(page).first()).toContainText('Seen');

  await button(page, 'Leave out…').click();
  await page.getByRole('switch', { name: 'Already seen' }).click();
  await expect(inSheet(page, 'Show 1 person')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^\W*Passed/).click();
  await expectCards(page, one);
  await expectAccessible(page);
  await button(page, `Undo pass on ${one.publicCode}`).click();
  await expect(text(page, 'Back in your searches')).toBeVisible();
  await button(page, 'Back').click();
  await expectCards(page, one, both);

  await button(page, 'Saved searches').click();
  await field(page, 'Name this search').fill('Gophers');
  await expectAccessible(page);
  await inSheet(page, 'Save search').click();
  await expect(toast(page, 'Search saved')).toBeVisible();
  const arrival = await server.seeker({ skills: ['Go', 'Back end'] });
  await page.goto('/app/');
  await button(page, /Gophers.*1 new match/).click();
  await expect(field(page, 'Keywords or a code')).toHaveValue('backend');
  await expectCards(page, arrival, one, both);
  await button(page, 'Saved searches').click();
  await expect(button(page.getByRole('dialog'), /Gophers.*No new matches/)).toBeVisible();
  await expect(inSheet(page, 'Save search')).toBeHidden();
  await inSheet(page, 'Delete Gophers').click();
  await inSheet(page, 'Delete').click();
  await expect(inSheet(page, 'Save search')).toBeVisible();
  await expect(inSheet(page, 'Delete Gophers')).toBeHidden();
});

test('search scrolls through every page once, and narrows by suggestions and chips', async ({
  server,
  phone,
}) => {
  const crowd = await Promise.all(Array.from({ length: 44 }, () => server.seeker()));
  const wanted = await server.seeker({
    jobTypes: ['design'],
    areas: ['osaka'],
    gradYear: 2024,
    skills: ['Figma'],
  });
  const page = await phone(await server.recruiter({ verified: false }), { path: 'search' });
  await expect(text(page, /Some people appear only to verified companies/)).toBeVisible();
  await expect(text(page, '45 people')).toBeVisible();

  // Rows far from the screen are unmounted, so they are collected on the way down.
  const seen = new Set();
  await expect(async () => {
    const shown = await cards(page).evaluateAll((all) => all.map((one) => one.dataset.testid));
    expect(shown).toEqual([...new Set(shown)]);
    for (const id of shown) seen.add(id);
    await cards(page).last().scrollIntoViewIfNeeded();
    expect(seen).toEqual(new Set([wanted, ...crowd].map(({ publicCode }) => `seeker-${publicCode}`)));
  }).toPass({ intervals: [100], timeout: 90_000 });

  await button(page, 'Skills').click();
  await field(page, 'Search by skill').fill('ｆｉｇ');
  await inSheet(page, 'Add skill Figma').click();
  await inSheet(page, 'Show 1 person').click();
  await choose(page, 'Job type', 'design');
  await choose(page, 'Graduation year', '2024');
  await choose(page, 'Area', 'tokyo');
  await expect(text(page, 'Nobody matches')).toBeVisible();
  await button(page, 'Remove Tokyo').click();
  await expectCards(page, wanted);
  await button(page, 'Clear filters').click();
  await expect(text(page, '45 people')).toBeVisible();

  await field(page, 'Keywords or a code').fill('figma, ＯＳＡＫＡ');
  await button(page, 'Search Osaka as an area').click();
  await expectCards(page, wanted);
  await expect(field(page, 'Keywords or a code')).toHaveValue('figma');
  await expect(button(page, 'Remove Osaka')).toBeVisible();
});

test('a seeker adds skills by Enter, by a pasted list and from the suggestions', async ({
  server,
  phone,
}) => {
  const seeker = await server.seeker({ skills: [] });
  const page = await phone(seeker, { path: 'profile' });
  const skills = field(page, 'Skills');
  await skills.fill('Origami');
  await skills.press('ArrowLeft');
  await skills.press('Enter');
  await paste(page, skills, 'SQL\nElixir\n');
  await paste(page, skills, '簿記、英語; sql');
  await skills.fill('hask');
  await button(page, 'Add skill Haskell').click();
  await button(page, 'Save profile').click();
  await expect
    .poll(async () => (await seeker.get('/me/profile')).skills)
    .toEqual(['Origami', 'SQL', 'Elixir', '簿記', '英語', 'Haskell']);
});
