import { Fragment, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Section } from '../../../components/Section';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIsPermissionDenied } from '../../../store/selectors/reminders';
import { syncReminders } from '../../../store/thunks/reminders';
import { TIMES_OF_DAY } from '../../../types/ayurveda';
import { Divider } from '../../../components/Divider';
import { PermissionNotice } from './PermissionNotice';
import { ReminderRow } from './ReminderRow';

export function RemindersSection(): ReactElement {
  const dispatch = useAppDispatch();
  const isPermissionDenied = useAppSelector(selectIsPermissionDenied);
  const hasSyncFailed = useAppSelector(state => state.reminders.hasSyncFailed);
  return (
    <Section title="Reminders">
      {isPermissionDenied && <PermissionNotice />}
      <Card>
        {TIMES_OF_DAY.map((moment, index) => (
          <Fragment key={moment}>
            {index > 0 && <Divider />}
            <ReminderRow moment={moment} />
          </Fragment>
        ))}
      </Card>
      {hasSyncFailed && (
        <>
          <ErrorNotice
            title="Reminders didn't update"
            message="Your choices are saved, but your phone hasn't applied them yet."
          />
          <Button
            label="Try again"
            variant="secondary"
            onPress={() => dispatch(syncReminders())}
          />
        </>
      )}
    </Section>
  );
}
