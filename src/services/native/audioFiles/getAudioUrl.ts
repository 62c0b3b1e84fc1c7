/** `baseUrl` may end with a slash. */
export function getAudioUrl(baseUrl: string, audioPath: string): string {
  return `${baseUrl.replace(/\/$/, '')}/${audioPath}`;
}
