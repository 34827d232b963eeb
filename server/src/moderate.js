import { existsSync } from 'node:fs';
import { readConfig } from './config.js';
import { openDatabase } from './db/open.js';
import { deleteById } from './db/rows.js';
import { sqliteFile } from './db/sqlite.js';
import { exitWith } from './errors.js';
import { removePost } from './store/posts.js';
import { dismissReports, listReports } from './store/reports.js';

const ACTIONS = new Map([
  ['dismiss', dismissReports],
  ['remove-post', removePost],
  ['remove-comment', (db, id) => deleteById(db, 'comments', id)],
  ['remove-member', (db, id) => deleteById(db, 'users', id)],
]);

async function printReports(db) {
  const reports = await listReports(db);
  if (reports.length === 0) console.error('No reports.');
  // JSON escapes any terminal control codes in members' text.
  reports.forEach((report) => console.log(JSON.stringify(report)));
}

async function act(db, command, id) {
  if (!(await ACTIONS.get(command)(db, id))) throw new Error(`${command} found no id ${id}.`);
  console.log('Done.');
}

async function moderate(command, id) {
  const config = readConfig();
  // Opening would make an empty database, whose silence would pass for good news.
  if (!config.databaseUrl && !existsSync(sqliteFile(config)))
    throw new Error(`${sqliteFile(config)} does not exist. Set DATA_DIR or DATABASE_URL.`);
  const db = await openDatabase(config);
  await (command === 'reports' ? printReports(db) : act(db, command, id));
  await db.destroy();
}

const [command, id] = process.argv.slice(2);
if (command !== 'reports' && !(ACTIONS.has(command) && id)) {
  console.error(`Usage: moderate reports | ${[...ACTIONS.keys()].join(' <id> | ')} <id>`);
  process.exit(2);
}
moderate(command, id).catch((error) => exitWith('Nothing was done', error));
