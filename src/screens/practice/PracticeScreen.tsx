import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import IconHistory from '@tabler/icons-react-native/IconHistory';
import { useDeferredValue, type ReactElement } from 'react';
import { TabScreen } from '../../components/screen/TabScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { TabParamList } from '../../types/routes';
import { GuidedList } from '../audio/GuidedList';
import { TechniqueList } from '../breath/TechniqueList';
import { TimerSetup } from '../timer/TimerSetup';

const SECTIONS = [
  { value: 'pranayama', label: 'Pranayama' },
  { value: 'timer', label: 'Timer' },
  { value: 'guided', label: 'Guided' },
] as const;

const CONTENT_BY_SECTION = {
  pranayama: <TechniqueList />,
  timer: <TimerSetup />,
  guided: <GuidedList />,
};

export function PracticeScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Practice'>): ReactElement {
  const rootNavigation = useAppNavigation();
  const selectedSection = route.params?.section ?? 'pranayama';
  // The segment responds to the tap first; its section follows in a background render.
  const shownSection = useDeferredValue(selectedSection);
  return (
    <TabScreen
      title="Practice"
      action={{
        icon: IconHistory,
        label: 'Past sessions',
        onPress: () => rootNavigation.navigate('SessionHistory'),
      }}
    >
      <SegmentedControl
        label="Kind of practice"
        options={SECTIONS}
        selectedValue={selectedSection}
        onSelect={section => navigation.setParams({ section })}
      />
      {CONTENT_BY_SECTION[shownSection]}
    </TabScreen>
  );
}
