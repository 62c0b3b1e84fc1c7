import { exists } from '@dr.pogodin/react-native-fs';
import type { AudioSource } from '../../AudioSource';
import { getAbsolutePath } from './downloadDirectory';
import { getAudioUrl } from './getAudioUrl';

export function createNativeAudioSource(baseUrl: string): AudioSource {
  return {
    getStreamSource: audioPath => getAudioUrl(baseUrl, audioPath),
    async findFileSource(localUri) {
      const path = getAbsolutePath(localUri);
      return (await exists(path)) ? `file://${path}` : null;
    },
  };
}
