export const NETWORK_CONDITIONS = ['online', 'slow', 'offline'] as const;

/** Shared by the audio player and the downloader. Assign `condition` to change it. */
export interface FakeNetwork {
  condition: (typeof NETWORK_CONDITIONS)[number];
}
