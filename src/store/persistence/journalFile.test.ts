import fc from 'fast-check';
import {
  createEntries,
  createEntry,
  createJournalFileText,
} from '../../../test/helpers/journalEntries';
import { parseJournalFile, serializeJournalFiles } from './journalFile';

const EXPORTED_AT = '2026-12-21T07:40:00.000Z';
const FILE_TEXT = createJournalFileText([createEntry()]);

describe('parseJournalFile', () => {
  it.each([
    ['a byte-order mark', `\ufeff${FILE_TEXT}`],
    ['CRLF line endings', FILE_TEXT.replaceAll('\n', '\r\n')],
    ['no indentation', JSON.stringify(JSON.parse(FILE_TEXT))],
    [
      'another key order',
      createJournalFileText([
        Object.fromEntries(Object.entries(createEntry()).reverse()),
      ]),
    ],
    [
      'an unknown field',
      createJournalFileText([createEntry({ mood: 'calm' })]),
    ],
    [
      'no sessionId',
      createJournalFileText([createEntry({ sessionId: undefined })]),
    ],
    [
      'a UTC offset',
      createJournalFileText([
        createEntry({ createdAt: '2026-12-21T12:30:00+05:30' }),
      ]),
    ],
  ])('reads the same entry from a file with %s', (_name, text) => {
    expect(parseJournalFile(text)).toEqual({ entries: [createEntry()] });
  });

  it.each([
    ['an empty file', '', 'notJson'],
    ['a truncated file', FILE_TEXT.slice(0, -10), 'notJson'],
    ['null', 'null', 'notJournal'],
    ["another app's export", '{"version":1,"entries":[]}', 'notJournal'],
    [
      'entries that are not an array',
      createJournalFileText({}),
      'missingEntries',
    ],
    [
      'a version that is not a number',
      createJournalFileText([], { version: '1' }),
      'invalidVersion',
    ],
    [
      'a newer version of any shape',
      createJournalFileText(undefined, { version: 2 }),
      'newerVersion',
    ],
    [
      'Latin-1 text',
      Buffer.from(FILE_TEXT.replace('Rain', 'Café'), 'latin1').toString('utf8'),
      'notUtf8',
    ],
  ])('refuses %s', (_name, text, cause) => {
    expect(parseJournalFile(text)).toEqual({ error: { cause } });
  });

  it.each([
    ['id', 'a:b'],
    ['type', 'dream'],
    ['body', '  '],
    ['body', undefined],
    ['localDate', '2026-02-29'],
    ['createdAt', '2026-04-31T07:00:00Z'],
    ['createdAt', '0000-01-01T00:00:00+05:00'],
    ['updatedAt', '2026-12-21T07:00:00'],
    ['sessionId', 7],
  ])('names the entry whose %s is %p', (field, value) => {
    const text = createJournalFileText([
      createEntry(),
      createEntry({ id: 'entry-2', [field]: value }),
    ]);

    expect(parseJournalFile(text)).toEqual({
      error: { cause: 'invalidEntry', entryNumber: 2, field },
    });
  });

  it('names both entries that have the same id', () => {
    const text = createJournalFileText([
      ...createEntries(2),
      createEntry({ id: 'entry-0' }),
    ]);

    expect(parseJournalFile(text)).toEqual({
      error: { cause: 'duplicateId', entryNumber: 3, firstEntryNumber: 1 },
    });
  });
});

describe('serializeJournalFiles', () => {
  it('round-trips any text and timestamp through UTF-8', () => {
    const dates = fc.date({
      min: new Date(2000, 0),
      max: new Date(2100, 0),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), dates, (text, date) => {
        const entries = [
          createEntry({
            body: `\ufffd\ud83c ${text}`,
            updatedAt: date.toISOString(),
          }),
        ];
        const [fileText] = serializeJournalFiles(entries, EXPORTED_AT);

        expect(parseJournalFile(Buffer.from(fileText).toString())).toEqual({
          entries,
        });
      }),
      { seed: 1 },
    );
  });

  it('splits a journal above 50 MB into files that can be imported', () => {
    const texts = serializeJournalFiles(
      createEntries(3500, { body: 'श'.repeat(5000) }),
      EXPORTED_AT,
    );

    expect(texts.map(text => Buffer.byteLength(text) <= 52_428_800)).toEqual([
      true,
      true,
    ]);
    expect(texts.flatMap(text => parseJournalFile(text).entries)).toHaveLength(
      3500,
    );
  });
});
