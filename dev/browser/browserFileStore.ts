interface BrowserFileStore {
  readFile(filePath: string): Promise<Blob | null>;
  writeFile(filePath: string, content: Blob): Promise<void>;
  deleteFile(filePath: string): Promise<void>;
  listFiles(): Promise<string[]>;
}

/** A flat directory in Cache Storage, which survives a reload. */
export function createBrowserFileStore(cacheName: string): BrowserFileStore {
  return {
    async readFile(filePath) {
      const response = await caches.match(`/${filePath}`, { cacheName });
      return response ? response.blob() : null;
    },
    async writeFile(filePath, content) {
      const cache = await caches.open(cacheName);
      await cache.put(`/${filePath}`, new Response(content));
    },
    async deleteFile(filePath) {
      const cache = await caches.open(cacheName);
      await cache.delete(`/${filePath}`);
    },
    async listFiles() {
      const cache = await caches.open(cacheName);
      const requests = await cache.keys();
      return requests.map(request => new URL(request.url).pathname.slice(1));
    },
  };
}
