import type { ReactElement } from 'react';
import { DeferredContent } from '../../components/DeferredContent';
import { HemispherePicker } from '../../components/HemispherePicker';
import { TabScreen } from '../../components/screen/TabScreen';
import { SeasonBrowser } from './SeasonBrowser';
import { YearSection } from './YearSection';

export function SeasonsScreen(): ReactElement {
  return (
    <TabScreen title="Seasons">
      <SeasonBrowser />
      <DeferredContent>
        <YearSection />
        <HemispherePicker />
      </DeferredContent>
    </TabScreen>
  );
}
