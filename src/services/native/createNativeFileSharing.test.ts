import { readFile } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { createNativeFileSharing } from './createNativeFileSharing';

const COPY_URI = 'file:///caches/1f0c/import.json';
const mockFiles = new Map();

function mockListPaths(prefix) {
  return [...mockFiles.keys()].filter(path => path.startsWith(prefix));
}

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  mkdir: async () => undefined,
  writeFile: async (path, text) => mockFiles.set(path, text),
  readFile: jest.fn(async path => mockFiles.get(path)),
  stat: async path => ({ size: mockFiles.get(path).length }),
  exists: async path => mockListPaths(path).length > 0,
  async unlink(path) {
    if (mockListPaths(path).length === 0) {
      throw new Error(`ENOENT: ${path}`);
    }
    mockListPaths(path).forEach(filePath => mockFiles.delete(filePath));
  },
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

function chooseDocument(text, size) {
  pick.mockResolvedValue([{ uri: 'content://downloads/7', size }]);
  keepLocalCopy.mockImplementation(async () => {
    mockFiles.set(COPY_URI, text);
    return [{ status: 'success', localUri: COPY_URI }];
  });
}

const fileSharing = createNativeFileSharing();

beforeEach(() => {
  jest.clearAllMocks();
  mockFiles.clear();
  Share.open.mockResolvedValue({ success: true });
});

describe('shareJsonFile', () => {
  it('shares a file URL in the cache directory', async () => {
    await fileSharing.shareJsonFile('a.json', '{}');

    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({
        url: 'file:///caches/exports/a.json',
        type: 'application/json',
      }),
    );
  });

  it('keeps the file for the receiving app', async () => {
    await fileSharing.shareJsonFile('a.json', '{}');

    expect(mockFiles.get('/caches/exports/a.json')).toBe('{}');
  });

  it('reports a dismissal, on which the library throws by default', async () => {
    Share.open.mockImplementation(async ({ failOnCancel = true }) => {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
      return { success: false, dismissedAction: true };
    });

    expect(await fileSharing.shareJsonFile('a.json', '{}')).toBe('dismissed');
  });
});

describe('deleteTemporaryFiles', () => {
  it('resolves when nothing was exported', async () => {
    await expect(fileSharing.deleteTemporaryFiles()).resolves.toBeUndefined();
  });

  it('deletes a file whose write is in flight', async () => {
    await Promise.all([
      fileSharing.shareJsonFile('a.json', '{}'),
      fileSharing.deleteTemporaryFiles(),
    ]);

    expect(mockFiles.size).toBe(0);
  });
});

describe('pickTextFile', () => {
  it('reads a file of exactly maxBytes', async () => {
    chooseDocument('1234', 4);

    expect(await fileSharing.pickTextFile(4)).toEqual({
      status: 'read',
      text: '1234',
    });
  });

  it.each([5, null])(
    'does not read an oversized file whose reported size is %p',
    async size => {
      chooseDocument('12345', size);

      expect(await fileSharing.pickTextFile(4)).toEqual({ status: 'tooLarge' });
      expect(readFile).not.toHaveBeenCalled();
    },
  );

  it.each(['1234', '12345'])('deletes its local copy of %p', async text => {
    chooseDocument(text, null);

    await fileSharing.pickTextFile(4);

    expect(mockFiles.size).toBe(0);
  });

  it('reports a cancellation, on which the library rejects', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await fileSharing.pickTextFile(4)).toEqual({ status: 'cancelled' });
  });

  it('rejects a failed copy, on which the library resolves', async () => {
    chooseDocument('1234', 4);
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

    await expect(fileSharing.pickTextFile(4)).rejects.toThrow('ENOSPC');
  });
});
