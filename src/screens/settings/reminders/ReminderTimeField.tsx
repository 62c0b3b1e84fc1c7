import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { RITUAL_MOMENTS } from '../../../components/ritualMoments';
import { WrapRow } from '../../../components/WrapRow';
import { useSaveStatus } from '../../../hooks/useSaveStatus';
import { useServices } from '../../../services/Services';
import { useAppDispatch } from '../../../store/hooks';
import { setReminderTime } from '../../../store/thunks/reminders';
import type { TimeOfDay } from '../../../types/ayurveda';

interface Props {
  moment: TimeOfDay;
  /** "HH:mm". */
  savedTime: string;
}

export function ReminderTimeField({ moment, savedTime }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { TimePicker } = useServices();
  const [pickedTime, setPickedTime] = useState(savedTime);
  const { hasSaveFailed, observeSave } = useSaveStatus();

  function saveTime(time: string): void {
    setPickedTime(time);
    observeSave(dispatch(setReminderTime(moment, time)));
  }

  return (
    <>
      <View style={styles.field}>
        <WrapRow justify="space-between">
          <AppText>Daily at</AppText>
          <TimePicker
            label={`${RITUAL_MOMENTS[moment].title} time`}
            time={pickedTime}
            onChange={saveTime}
          />
        </WrapRow>
      </View>
      {hasSaveFailed && (
        <>
          <ErrorNotice />
          <Button
            label="Try again"
            variant="secondary"
            onPress={() => saveTime(pickedTime)}
          />
        </>
      )}
    </>
  );
}

// The padding aligns the field with the title of the row above it.
const styles = StyleSheet.create({ field: { paddingLeft: 52 } });
