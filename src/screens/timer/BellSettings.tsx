import IconBell from '@tabler/icons-react-native/IconBell';
import IconBellRinging from '@tabler/icons-react-native/IconBellRinging';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import {
  createBellSchedule,
  MAX_INTERVAL_MIN,
} from '../../domain/bellSchedule';
import { formatCount } from '../../domain/format';
import type { TimerSettings } from '../../types/records';
import { MinutesPicker } from './MinutesPicker';

interface Props {
  settings: TimerSettings;
  onChange(changes: Partial<TimerSettings>): void;
}

const DEFAULT_INTERVAL_MIN = 5;

function describeIntervalBell(settings: TimerSettings): string {
  if (settings.intervalMin === null) {
    return 'A light chime as you sit';
  }
  const bellCount = createBellSchedule(settings).intervalOffsetsSec.length;
  return bellCount === 0
    ? 'Your session ends before the first chime'
    : `${formatCount(bellCount, 'chime')} in this session`;
}

function renderInterval(minutes: number): ReactElement {
  return (
    <AppText variant="section" align="center">
      {minutes === 1 ? 'Every minute' : `Every ${minutes} minutes`}
    </AppText>
  );
}

export function BellSettings({ settings, onChange }: Props): ReactElement {
  const initialIntervalMin =
    settings.durationMin > DEFAULT_INTERVAL_MIN ? DEFAULT_INTERVAL_MIN : 1;
  return (
    <Section title="Bells">
      <Card>
        <SwitchRow
          icon={IconBell}
          title="Interval bell"
          detail={describeIntervalBell(settings)}
          isOn={settings.intervalMin !== null}
          onChange={isOn =>
            onChange({ intervalMin: isOn ? initialIntervalMin : null })
          }
        />
        {settings.intervalMin !== null && (
          <MinutesPicker
            label="Interval"
            minutes={settings.intervalMin}
            maxMinutes={MAX_INTERVAL_MIN}
            backdrop="plain"
            renderValue={renderInterval}
            onChange={intervalMin => onChange({ intervalMin })}
          />
        )}
      </Card>
      <Card>
        <SwitchRow
          icon={IconBellRinging}
          title="Closing bell"
          detail="A deep tone at the end"
          isOn={settings.hasClosingBell}
          onChange={hasClosingBell => onChange({ hasClosingBell })}
        />
      </Card>
      <AppText variant="caption">
        You can lock your phone once you start. Bells ring at your media volume,
        even in silent mode.
      </AppText>
    </Section>
  );
}
