import { readConfig } from './config.js';
import { openDatabase } from './db/open.js';
import { deleteById } from './db/rows.js';
import { removePost } from './store/posts.js';

const REMOVALS = new Map([
  ['remove-post', removePost],
  ['remove-comment', (db, id) => deleteById(db, 'comments', id)],
  ['remove-member', (db, id) => deleteById(db, 'users', id)],
]);

async function printReports(db) {
  for (const kind of ['post', 'comment']) {
    const rows = await db
      .selectFrom('reports')
      .innerJoin(`${kind}s as item`, 'item.id', `reports.${kind}Id`)
      .select(['item.id', 'item.authorId', 'item.text', 'reports.createdAt as reportedAt'])
      .orderBy('reportedAt')
      .execute();
    // JSON escapes any terminal control codes in members' text.
    rows.forEach((row) => console.log(JSON.stringify({ kind, ...row })));
  }
}

const [command, id] = process.argv.slice(2);
if (command !== 'reports' && !(REMOVALS.has(command) && id)) {
  console.error(`Usage: moderate reports | ${[...REMOVALS.keys()].join(' <id> | ')} <id>`);
  process.exit(2);
}

const db = await openDatabase(readConfig());
if (command === 'reports') {
  await printReports(db);
} else if (await REMOVALS.get(command)(db, id)) {
  console.log('Removed.');
} else {
  console.error(`Nothing has the id ${id}.`);
  process.exitCode = 1;
}
await db.destroy();
