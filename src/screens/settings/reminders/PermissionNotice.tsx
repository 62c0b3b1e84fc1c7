import IconBellOff from '@tabler/icons-react-native/IconBellOff';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../services/Services';
import { useAppSelector } from '../../../store/hooks';
import { selectHasStoredReminder } from '../../../store/selectors/reminders';

const TITLE = 'Notifications are off';

export function PermissionNotice(): ReactElement {
  const { reminderScheduler } = useServices();
  const hasStoredReminder = useAppSelector(selectHasStoredReminder);
  const opening = useAsyncAction(() => reminderScheduler.openSystemSettings());
  const nextStep = hasStoredReminder
    ? 'Your reminders will return at the times you chose.'
    : 'Then come back and switch a reminder on.';

  // The switch does not change after a denial, so a screen reader would report nothing.
  useEffect(() => AccessibilityInfo.announceForAccessibility(TITLE), []);

  return (
    <>
      <Notice
        title={TITLE}
        icon={IconBellOff}
        tone="pitta"
        lines={[
          `Allow notifications for Sandhya in your phone's settings. ${nextStep}`,
        ]}
      >
        <Button
          label="Open phone settings"
          variant="secondary"
          onPress={opening.runAction}
          style={styles.button}
        />
      </Notice>
      {opening.hasFailed && (
        <ErrorNotice
          title="That didn't open"
          message="Open your phone's Settings app, find Sandhya and choose Notifications."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { marginTop: 6 } });
