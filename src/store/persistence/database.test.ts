import * as v from 'valibot';
import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { createDatabase } from './database';

function openDatabase(records = {}) {
  const storage = createFakeStorage(records);
  const database = createDatabase(storage);
  const writeRecords = newRecords =>
    database.runExclusive(writer => writer.writeRecords(newRecords));
  return { storage, database, writeRecords };
}

it('skips missing, malformed and invalid records', async () => {
  const { storage, database } = openDatabase({
    first: 1,
    invalid: 'text',
    last: 2,
  });
  storage.entries.set('malformed', '{');

  expect(
    await database.readRecords(
      ['first', 'missing', 'malformed', 'invalid', 'last'],
      v.number(),
    ),
  ).toEqual([1, 2]);
});

it('keeps a copy of an invalid record whose key is written again', async () => {
  const { storage, database, writeRecords } = openDatabase({ profile: 'text' });
  await database.readRecord('profile', v.number());

  await writeRecords({ profile: 1 });

  expect(storage.entries.get('invalid:profile')).toBe('"text"');
});

it('stores the schema version with the first record', async () => {
  const { storage, writeRecords } = openDatabase();

  await writeRecords({ first: 1 });

  expect(storage.entries.get('schemaVersion')).toBe('1');
});

it('lists the keys of a prefix newest first', async () => {
  const { database } = openDatabase({
    'ritual:2026-01-01': 1,
    'ritual:2027-01-01': 1,
    profile: 1,
  });

  expect(await database.listKeys('ritual:')).toEqual([
    'ritual:2027-01-01',
    'ritual:2026-01-01',
  ]);
});

it('loses no concurrent update', async () => {
  const { database } = openDatabase({ count: 0 });
  const incrementCount = () =>
    database.runExclusive(async writer =>
      writer.writeRecords({
        count: (await database.readRecord('count', v.number())) + 1,
      }),
    );

  await Promise.all([incrementCount(), incrementCount(), incrementCount()]);

  expect(await database.readRecord('count', v.number())).toBe(3);
});

it('runs the next task after one rejects', async () => {
  const { storage, database, writeRecords } = openDatabase();

  await Promise.allSettled([
    database.runExclusive(() => Promise.reject(new Error('Injected failure'))),
    writeRecords({ next: 1 }),
  ]);

  expect(storage.entries.get('next')).toBe('1');
});

it('leaves nothing from writes that overlap a deletion', async () => {
  const { storage, database, writeRecords } = openDatabase();

  await Promise.allSettled([
    writeRecords({ before: 1 }),
    database.deleteAllRecords(),
    writeRecords({ during: 1 }),
  ]);

  expect([...storage.entries.keys()]).toEqual([]);
});
