import * as fileSystem from '@dr.pogodin/react-native-fs';
import { createNativeAudioSource } from './createNativeAudioSource';
import { createNativeFileDownloader } from './createNativeFileDownloader';

const DIRECTORY = '/documents/downloads';

/** Byte sizes by absolute path. */
const mockFiles = new Map();

jest.mock('@dr.pogodin/react-native-fs', () => {
  function requirePath(path) {
    if (!mockFiles.has(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
    return path;
  }
  return {
    DocumentDirectoryPath: '/documents',
    downloadFile: jest.fn(),
    // Like the library's, it does not settle the download's promise.
    stopDownload: jest.fn(),
    moveFile: jest.fn(),
    mkdir: jest.fn(async path => mockFiles.set(path, 0)),
    exists: async path => mockFiles.has(path),
    stat: async path => ({ size: mockFiles.get(requirePath(path)) }),
    unlink: jest.fn(async path => mockFiles.delete(requirePath(path))),
    async readdir(directory) {
      const prefix = `${requirePath(directory)}/`;
      return [...mockFiles.keys()]
        .filter(path => path.startsWith(prefix))
        .map(path => path.slice(prefix.length));
    },
  };
});

const downloader = createNativeFileDownloader('https://audio.test/v1');

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

function requestDownload() {
  const onProgress = jest.fn();
  const job = downloader.startDownload({
    audioPath: 'podcast/a.m4a',
    filePath: 'a.part',
    onProgress,
  });
  return { job, onProgress };
}

async function startNativeJob() {
  const nativeJob = { jobId: 7 };
  nativeJob.promise = new Promise((resolve, reject) =>
    Object.assign(nativeJob, { resolve, reject }),
  );
  fileSystem.downloadFile.mockReturnValue(nativeJob);
  const request = requestDownload();
  await flushPromises();
  const [options] = fileSystem.downloadFile.mock.lastCall;
  return { ...request, nativeJob, options };
}

beforeEach(() => {
  mockFiles.clear();
  jest.clearAllMocks();
});

describe('createNativeAudioSource', () => {
  it.each(['https://audio.test/v1', 'https://audio.test/v1/'])(
    'streams from the base URL %s',
    baseUrl => {
      expect(
        createNativeAudioSource(baseUrl).getStreamSource('podcast/a.m4a'),
      ).toBe('https://audio.test/v1/podcast/a.m4a');
    },
  );

  it.each([
    ['a.m4a', 'file:///documents/downloads/a.m4a'],
    ['missing.m4a', null],
  ])('resolves %s to %s', async (localUri, expectedSource) => {
    mockFiles.set(`${DIRECTORY}/a.m4a`, 5);

    expect(await createNativeAudioSource('').findFileSource(localUri)).toBe(
      expectedSource,
    );
  });
});

describe('a native download', () => {
  it('fetches from the base URL into the download directory', async () => {
    const { options } = await startNativeJob();

    expect(options).toMatchObject({
      fromUrl: 'https://audio.test/v1/podcast/a.m4a',
      toFile: '/documents/downloads/a.part',
    });
  });

  it('excludes the directory from backup', async () => {
    await startNativeJob();

    expect(fileSystem.mkdir).toHaveBeenCalledWith(DIRECTORY, {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('resolves to the status code of an HTTP error', async () => {
    const { job, nativeJob } = await startNativeJob();

    nativeJob.resolve({ statusCode: 404 });

    expect(await job.statusCode).toBe(404);
  });

  it('rejects on a network error', async () => {
    const { job, nativeJob } = await startNativeJob();

    nativeJob.reject(new Error('Connection reset'));

    await expect(job.statusCode).rejects.toThrow('Connection reset');
  });

  it('rejects when iOS offers resume data and never settles', async () => {
    const { job, options } = await startNativeJob();

    options.resumable();

    await expect(job.statusCode).rejects.toThrow('interrupted');
  });

  it('rejects on cancellation without waiting for the native job', async () => {
    const { job } = await startNativeJob();

    job.cancel();

    await expect(job.statusCode).rejects.toThrow('interrupted');
    expect(fileSystem.stopDownload).toHaveBeenCalledWith(7);
  });

  it('makes no request when cancelled before the directory exists', async () => {
    const { job } = requestDownload();

    job.cancel();
    await Promise.allSettled([job.statusCode, flushPromises()]);

    expect(fileSystem.downloadFile).not.toHaveBeenCalled();
  });

  it('reports progress only until it is cancelled', async () => {
    const { job, onProgress, options } = await startNativeJob();
    options.progress({ bytesWritten: 100 });
    job.cancel();
    await Promise.allSettled([job.statusCode]);

    options.progress({ bytesWritten: 200 });

    expect(onProgress.mock.calls).toEqual([[100]]);
  });

  it('deletes a file that Android creates after the cancellation', async () => {
    const { job, nativeJob } = await startNativeJob();
    job.cancel();
    await Promise.allSettled([job.statusCode]);

    mockFiles.set(`${DIRECTORY}/a.part`, 0);
    nativeJob.reject(new Error('Download has been aborted'));
    await flushPromises();

    expect(await downloader.listFiles()).toEqual([]);
  });
});

describe('the native download directory', () => {
  it('lists nothing before it exists', async () => {
    expect(await downloader.listFiles()).toEqual([]);
  });

  it.each([
    ['a.m4a', 5],
    ['missing.m4a', null],
  ])('gives %s the size %s', async (filePath, expectedSize) => {
    mockFiles.set(`${DIRECTORY}/a.m4a`, 5);

    expect(await downloader.getFileSize(filePath)).toBe(expectedSize);
  });

  it('moves a file by absolute paths', async () => {
    await downloader.moveFile('a.part', 'a.m4a');

    expect(fileSystem.moveFile).toHaveBeenCalledWith(
      '/documents/downloads/a.part',
      '/documents/downloads/a.m4a',
    );
  });

  it('accepts the deletion of a missing file', async () => {
    await expect(downloader.deleteFile('a.m4a')).resolves.toBeUndefined();
  });

  it('rejects when a file cannot be deleted', async () => {
    mockFiles.set(`${DIRECTORY}/a.m4a`, 5);
    fileSystem.unlink.mockRejectedValueOnce(new Error('EACCES'));

    await expect(downloader.deleteFile('a.m4a')).rejects.toThrow('EACCES');
  });
});
