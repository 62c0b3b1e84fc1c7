import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import type { JournalEntry } from '../../types/records';
import { journalEntrySchema } from './schemas/journal';

export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

const FORMAT_NAME = 'sandhya-journal';
const FORMAT_VERSION = 1;
const MAX_BYTES_PER_UTF16_UNIT = 3;

/** `entryNumber` counts from 1. `field` is null when the entry is not an object. */
export type JournalFileError =
  | {
      cause:
        | 'tooLarge'
        | 'notUtf8'
        | 'notJson'
        | 'notJournal'
        | 'newerVersion'
        | 'invalidVersion'
        | 'missingEntries';
    }
  | { cause: 'invalidEntry'; entryNumber: number; field: string | null }
  | { cause: 'duplicateId'; entryNumber: number; firstEntryNumber: number };

type ParsedJournalFile =
  { entries: JournalEntry[] } | { error: JournalFileError };

const jsonSchema = v.pipe(v.string(), v.parseJson());

const formatSchema = v.looseObject({ format: v.literal(FORMAT_NAME) });

const utcTimestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform(text => parseISO(text)),
  v.date(),
  v.transform(date => date.toISOString()),
);

const timestampsSchema = v.looseObject({
  createdAt: utcTimestampSchema,
  updatedAt: utcTimestampSchema,
});

function parseEntries(values: readonly unknown[]): ParsedJournalFile {
  const entries: JournalEntry[] = [];
  const entryNumbersById = new Map<string, number>();
  for (const value of values) {
    const entryNumber = entries.length + 1;
    const normalized = v.safeParse(timestampsSchema, value);
    const result = normalized.success
      ? v.safeParse(journalEntrySchema, normalized.output)
      : normalized;
    if (!result.success) {
      const field = v.getDotPath(result.issues[0]);
      return { error: { cause: 'invalidEntry', entryNumber, field } };
    }
    const firstEntryNumber = entryNumbersById.get(result.output.id);
    if (firstEntryNumber !== undefined) {
      return { error: { cause: 'duplicateId', entryNumber, firstEntryNumber } };
    }
    entryNumbersById.set(result.output.id, entryNumber);
    entries.push(result.output);
  }
  return { entries };
}

/** Validates the whole file and converts its timestamps to UTC. */
export function parseJournalFile(text: string): ParsedJournalFile {
  // `trim` also removes a byte-order mark.
  const json = v.safeParse(jsonSchema, text.trim());
  if (!json.success) {
    return { error: { cause: 'notJson' } };
  }
  if (!v.is(formatSchema, json.output)) {
    return { error: { cause: 'notJournal' } };
  }
  const { version, entries } = json.output;
  if (version !== FORMAT_VERSION) {
    const isNewer = typeof version === 'number' && version > FORMAT_VERSION;
    return { error: { cause: isNewer ? 'newerVersion' : 'invalidVersion' } };
  }
  if (!Array.isArray(entries)) {
    return { error: { cause: 'missingEntries' } };
  }
  // The decoder substitutes U+FFFD for bytes that are not UTF-8.
  if (text.includes('\ufffd')) {
    return { error: { cause: 'notUtf8' } };
  }
  return parseEntries(entries);
}

/** Escapes U+FFFD, so that one in an entry is not taken for a decoding error. */
function serializeJson(value: unknown): string {
  return JSON.stringify(value, null, 2).replace(/\ufffd/g, '\\ufffd');
}

function serializeFile(
  entries: readonly JournalEntry[],
  exportedAt: string,
): string {
  return serializeJson({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    exportedAt,
    entries,
  });
}

/** One file, or several complete files when one could exceed `MAX_FILE_BYTES`. */
export function serializeJournalFiles(
  entries: readonly JournalEntry[],
  exportedAt: string,
): string[] {
  const texts: string[] = [];
  let fileEntries: JournalEntry[] = [];
  let fileBytes = 0;
  for (const entry of entries) {
    // An upper bound: the surplus on ASCII field names covers indentation and the header.
    const entryBytes = serializeJson(entry).length * MAX_BYTES_PER_UTF16_UNIT;
    if (fileBytes + entryBytes > MAX_FILE_BYTES) {
      texts.push(serializeFile(fileEntries, exportedAt));
      fileEntries = [];
      fileBytes = 0;
    }
    fileEntries.push(entry);
    fileBytes += entryBytes;
  }
  return [...texts, serializeFile(fileEntries, exportedAt)];
}
