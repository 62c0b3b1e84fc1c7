import type { SpotSubject } from '../../../components/illustrations/SpotIllustration';
import {
  MAX_FILE_MEGABYTES,
  type JournalFileError,
} from '../../../store/persistence/journalFile';
import type { ExportResult } from '../../../store/thunks/journalExport';
import type {
  ImportCounts,
  ImportResult,
} from '../../../store/thunks/journalImport';
import { formatEntryCount, formatInteger } from '../formatCounts';

export interface TransferReport {
  subject: SpotSubject;
  title: string;
  /** One paragraph each. */
  lines: string[];
}

const UNCHANGED_LINE = 'Your journal has not changed.';

export const EXPORT_FAILURE_REPORT: TransferReport = {
  subject: 'error',
  title: "The export didn't finish",
  lines: [
    'Check that your phone has free space, then try again.',
    UNCHANGED_LINE,
  ],
};

export const IMPORT_FAILURE_REPORT: TransferReport = {
  subject: 'error',
  title: "The import didn't start",
  lines: [
    "The file or your journal couldn't be opened. If the file is in cloud storage, download it and try again.",
    UNCHANGED_LINE,
  ],
};

const FIELD_PROBLEMS: Record<string, string> = {
  id: 'has no valid "id"',
  type: 'has a "type" that Sandhya does not know',
  body: 'has no text, or more text than its kind of entry allows',
  localDate: 'needs a real date in "localDate", such as 2026-12-21',
  createdAt: 'needs a real time in "createdAt", such as 2026-12-21T07:40:00Z',
  updatedAt: 'needs a real time in "updatedAt", such as 2026-12-21T07:40:00Z',
  sessionId: 'has no valid "sessionId"',
};

function describeFileError(error: JournalFileError): string {
  switch (error.cause) {
    case 'tooLarge':
      return `It is larger than ${MAX_FILE_MEGABYTES} MB, which no Sandhya export is.`;
    case 'notUtf8':
      return 'Some of its letters would be lost, because another app has changed it. Try the original export.';
    case 'notJson':
      return "It is damaged, or it isn't a Sandhya journal. Try the original export.";
    case 'notJournal':
      return "It isn't a Sandhya journal. Look for a file whose name starts with sandhya-journal.";
    case 'newerVersion':
      return 'It comes from a newer version of Sandhya. Update the app, then try again.';
    case 'invalidVersion':
      return 'Its "version" is missing or has been changed. Try the original export.';
    case 'missingEntries':
      return 'Its list of "entries" is missing. Try the original export.';
    case 'duplicateId':
      return `Entries ${formatInteger(error.firstEntryNumber)} and ${formatInteger(error.entryNumber)} in the file have the same "id".`;
    case 'invalidEntry':
      return `Entry ${formatInteger(error.entryNumber)} in the file ${FIELD_PROBLEMS[error.field ?? ''] ?? "isn't a journal entry"}.`;
  }
}

function listCountLines(counts: ImportCounts): string[] {
  const { addedCount, updatedCount, unchangedCount, convertedCount } = counts;
  return [
    addedCount > 0 && `${formatEntryCount(addedCount)} added.`,
    updatedCount > 0 &&
      `${formatEntryCount(updatedCount)} updated with a later edit.`,
    unchangedCount > 0 &&
      `${formatEntryCount(unchangedCount)} already in your journal.`,
    convertedCount > 0 &&
      `A day has one intention. Where you already had one, the imported intention is kept as a reflection (${formatEntryCount(convertedCount)}).`,
  ].filter(line => line !== false);
}

/** null when there is nothing to tell. */
export function getImportReport(result: ImportResult): TransferReport | null {
  if (result.status === 'cancelled') {
    return null;
  }
  if (result.status === 'refused') {
    return {
      subject: 'error',
      title: "That file can't be imported",
      lines: [describeFileError(result.error), UNCHANGED_LINE],
    };
  }
  const lines = listCountLines(result);
  if (result.unsavedCount > 0) {
    return {
      subject: 'error',
      title: "The import didn't finish",
      lines: [
        ...lines,
        `${formatEntryCount(result.unsavedCount)} couldn't be saved. Free some space and import the same file again. Nothing will be added twice.`,
      ],
    };
  }
  const hasChanges = result.addedCount + result.updatedCount > 0;
  return {
    subject: 'complete',
    title: hasChanges ? 'Journal imported' : 'Nothing new to add',
    lines: lines.length > 0 ? lines : ['The file has no entries.'],
  };
}

/** null when there is nothing to tell. */
export function getExportReport({
  status,
  entryCount,
  invalidCount,
  sharedFileCount,
}: ExportResult): TransferReport | null {
  const invalidLine = `${formatEntryCount(invalidCount)} on this phone can't be read and had to be left out. Keep your earlier exports.`;
  if (status === 'empty') {
    return {
      subject: 'journal',
      title: 'Nothing to export',
      lines: [
        invalidCount > 0
          ? invalidLine
          : 'Once you have written an entry, you can save a copy from here.',
      ],
    };
  }
  if (sharedFileCount === 0) {
    return null;
  }
  if (status === 'dismissed') {
    return {
      ...EXPORT_FAILURE_REPORT,
      lines: [
        'Your journal fills several files, and only some were shared. Export again and save each one.',
      ],
    };
  }
  return {
    subject: invalidCount > 0 ? 'error' : 'complete',
    title: invalidCount > 0 ? 'Journal partly exported' : 'Journal exported',
    lines: [
      sharedFileCount > 1
        ? `The ${sharedFileCount} files hold ${formatEntryCount(entryCount)}. Keep them all.`
        : `The file holds ${formatEntryCount(entryCount)}.`,
      invalidCount > 0 && invalidLine,
      'Anyone who has an export can read it, so keep it somewhere private.',
    ].filter(line => line !== false),
  };
}
