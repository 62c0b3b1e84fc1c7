import { getExportReport, getImportReport } from './transferReports';

const NO_CHANGES = {
  status: 'merged',
  addedCount: 0,
  updatedCount: 0,
  unchangedCount: 0,
  convertedCount: 0,
  unsavedCount: 0,
};
const SHARED = {
  status: 'shared',
  entryCount: 3,
  invalidCount: 0,
  sharedFileCount: 1,
};

describe('getImportReport', () => {
  it('lists what the import changed', () => {
    const report = getImportReport({
      ...NO_CHANGES,
      addedCount: 1200,
      updatedCount: 1,
    });

    expect(report.lines).toEqual([
      '1,200 entries added.',
      '1 entry updated with a later edit.',
    ]);
  });

  it('gives both counts of an interrupted import', () => {
    const report = getImportReport({
      ...NO_CHANGES,
      addedCount: 100,
      unsavedCount: 150,
    });

    expect(report.lines).toEqual([
      '100 entries added.',
      expect.stringContaining("150 entries couldn't be saved"),
    ]);
  });

  it('names the invalid entry and its field', () => {
    const error = {
      cause: 'invalidEntry',
      entryNumber: 12,
      field: 'localDate',
    };

    expect(getImportReport({ status: 'refused', error }).lines[0]).toBe(
      'Entry 12 in the file needs a real date in "localDate", such as 2026-12-21.',
    );
  });
});

describe('getExportReport', () => {
  it('says that corrupt entries were omitted', () => {
    expect(getExportReport({ ...SHARED, invalidCount: 2 }).lines[1]).toContain(
      "2 entries on this phone can't be read",
    );
  });

  it('is null after the share sheet is dismissed', () => {
    expect(
      getExportReport({ ...SHARED, status: 'dismissed', sharedFileCount: 0 }),
    ).toBeNull();
  });

  it('warns when only some of several files were shared', () => {
    expect(getExportReport({ ...SHARED, status: 'dismissed' }).title).toBe(
      "The export didn't finish",
    );
  });
});
