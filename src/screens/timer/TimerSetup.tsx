import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { useCallback, useEffect, type ReactElement } from 'react';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../store/hooks';
import { startTimer } from '../../store/thunks/startTimer';
import type { TabParamList } from '../../types/routes';
import { BellSettings } from './BellSettings';
import { DurationCard } from './DurationCard';
import { SoundscapePicker } from './SoundscapePicker';
import { useTimerSettings } from './useTimerSettings';

export function TimerSetup(): ReactElement {
  const dispatch = useAppDispatch();
  const rootNavigation = useAppNavigation();
  const tabNavigation =
    useNavigation<BottomTabNavigationProp<TabParamList, 'Practice'>>();
  const { params } = useRoute<RouteProp<TabParamList, 'Practice'>>();
  const { settings, changeSettings, hasSaveFailed } = useTimerSettings();

  const requestedSoundscapeId = params?.soundscapeId;
  useEffect(() => {
    if (requestedSoundscapeId) {
      changeSettings({ soundscapeId: requestedSoundscapeId });
      // Left in the route, it would override a later choice on the next mount.
      tabNavigation.setParams({ soundscapeId: undefined });
    }
  }, [requestedSoundscapeId, changeSettings, tabNavigation]);

  const changeDuration = useCallback(
    (durationMin: number) => changeSettings({ durationMin }),
    [changeSettings],
  );
  const startSession = useCallback(() => {
    dispatch(startTimer());
    rootNavigation.navigate('Timer');
  }, [dispatch, rootNavigation]);

  return (
    <>
      <DurationCard
        durationMin={settings.durationMin}
        onChange={changeDuration}
        onStart={startSession}
      />
      {hasSaveFailed && (
        <ErrorNotice
          title="These settings didn't save"
          message="You can still start the timer. Free some space on your phone to keep them for next time."
        />
      )}
      <SoundscapePicker onChange={changeSettings} />
      <BellSettings settings={settings} onChange={changeSettings} />
    </>
  );
}
