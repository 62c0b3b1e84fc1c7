import sirv from 'sirv';
import type { Plugin } from 'vite';

/** Serves `mediaDirectory` at /media, with Range requests, as the audio host does. */
export function createMediaPlugin(mediaDirectory: string): Plugin {
  const serveMedia = sirv(mediaDirectory, { dev: true });
  return {
    name: 'media',
    configureServer(server) {
      server.middlewares.use('/media', serveMedia);
    },
    configurePreviewServer(server) {
      server.middlewares.use('/media', serveMedia);
    },
  };
}
