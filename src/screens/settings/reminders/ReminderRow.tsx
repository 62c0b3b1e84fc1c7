import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { RITUAL_MOMENTS } from '../../../components/ritualMoments';
import { SwitchRow } from '../../../components/SwitchRow';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectReminderTime } from '../../../store/selectors/reminders';
import {
  enableReminder,
  setReminderTime,
} from '../../../store/thunks/reminders';
import type { TimeOfDay } from '../../../types/ayurveda';
import { ReminderTimeField } from './ReminderTimeField';

interface Props {
  moment: TimeOfDay;
}

const DETAILS: Record<TimeOfDay, string> = {
  morning: 'As the day begins',
  midday: 'A pause before lunch',
  night: 'As you wind down',
};

export function ReminderRow({ moment }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const time = useAppSelector(state => selectReminderTime(state, moment));
  const switching = useAsyncAction((isOn: boolean) =>
    dispatch(isOn ? enableReminder(moment) : setReminderTime(moment, null)),
  );
  return (
    <View style={styles.row}>
      <SwitchRow
        {...RITUAL_MOMENTS[moment]}
        detail={DETAILS[moment]}
        isOn={time !== null}
        onChange={switching.runAction}
      />
      {time !== null && <ReminderTimeField moment={moment} savedTime={time} />}
      {switching.hasFailed && <ErrorNotice />}
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: 8 } });
