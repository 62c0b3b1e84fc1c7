import type { AudioChannelOptions } from '../../src/services/AudioPlayer';

/** Gives a `nowPlaying` channel the browser's media controls, its lock screen, until `signal` aborts. */
export function connectMediaSession(
  element: HTMLAudioElement,
  { nowPlaying, onEvent }: AudioChannelOptions,
  signal: AbortSignal,
): void {
  if (!nowPlaying) {
    return;
  }
  const { mediaSession } = navigator;
  mediaSession.metadata = new MediaMetadata({
    title: nowPlaying.title,
    artist: nowPlaying.subtitle,
  });
  mediaSession.setActionHandler('pause', () => {
    element.pause();
    onEvent?.({ type: 'pausedBySystem' });
  });
  mediaSession.setActionHandler('play', () => {
    Promise.allSettled([element.play()]);
    onEvent?.({ type: 'resumedBySystem' });
  });
  signal.addEventListener('abort', () => {
    mediaSession.metadata = null;
    mediaSession.setActionHandler('pause', null);
    mediaSession.setActionHandler('play', null);
  });
}
