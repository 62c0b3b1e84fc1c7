import { soundscapeAssets } from '../../assets/audio';
import { FADE_STEP_MS, getFadeGain } from '../../domain/fade';
import type { SoundscapeId } from '../../types/scene';
import { TIMER_CHANNELS } from '../audio/timerAudio';
import { previewChanged } from '../slices/timerSlice';
import type { AppThunk } from '../store';
import { stopAllAudio } from './stopAllAudio';
import { stopSoundscapePreview } from './timer';

const PREVIEW_MS = 12_000;
const FADE_IN_MS = 800;
const FADE_OUT_MS = 3000;
/** The setup has no volume control, so a preview stays audible after a muted session. */
const MIN_VOLUME = 0.3;

export function previewSoundscape(soundscapeId: SoundscapeId): AppThunk<void> {
  return (dispatch, getState, { audioPlayer, backgroundTimer, clock }) => {
    dispatch(stopAllAudio());
    dispatch(previewChanged(soundscapeId));
    audioPlayer.load(TIMER_CHANNELS.preview, {
      source: soundscapeAssets[soundscapeId],
      onEvent({ type }) {
        if (type === 'failed' || type === 'pausedBySystem') {
          dispatch(stopSoundscapePreview());
        }
      },
    });
    audioPlayer.setVolume(TIMER_CHANNELS.preview, 0);
    audioPlayer.play(TIMER_CHANNELS.preview);

    const volume = Math.max(MIN_VOLUME, getState().timer.settings.volume);
    const startedAtMs = clock.getNowMs();
    backgroundTimer.start(() => {
      const elapsedMs = clock.getNowMs() - startedAtMs;
      const gain =
        getFadeGain(elapsedMs, FADE_IN_MS) *
        getFadeGain(PREVIEW_MS - elapsedMs, FADE_OUT_MS);
      audioPlayer.setVolume(TIMER_CHANNELS.preview, volume * gain);
      if (elapsedMs >= PREVIEW_MS) {
        dispatch(stopSoundscapePreview());
      }
    }, FADE_STEP_MS);
  };
}
