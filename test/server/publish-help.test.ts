import { HELP_ARTICLES } from '@/constants/help';
import { db } from '@/dev/functions/dev-server';
import { paths } from '@/domain/paths';
import { listOf } from '@/functions/src/snapshots';
import { publishHelp } from '@/scripts/help-publisher';

const [first, second] = HELP_ARTICLES;
const published = async () => listOf(await db.collection(paths.helpArticles).get());

test('publishing stores every article in the repository', async () => {
  await publishHelp(db, HELP_ARTICLES);

  expect(await published()).toEqual(expect.arrayContaining(HELP_ARTICLES));
});

test('publishing again replaces a reworded article', async () => {
  const reworded = { ...first, title: 'Reworded' };
  await publishHelp(db, [first]);

  await publishHelp(db, [reworded]);

  expect(await published()).toEqual([reworded]);
});

test('publishing again removes a withdrawn article', async () => {
  await publishHelp(db, [first, second]);

  await publishHelp(db, [first]);

  expect(await published()).toEqual([first]);
});
