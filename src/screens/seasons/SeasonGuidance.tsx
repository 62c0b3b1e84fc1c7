import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeferredContent } from '../../components/DeferredContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../theme/layout';
import type { Season } from '../../types/ayurveda';
import { SeasonFoods } from './SeasonFoods';
import { SeasonHerbs } from './SeasonHerbs';
import { SeasonPractices } from './SeasonPractices';

interface Props {
  season: Season;
}

const TOPICS = [
  { value: 'practices', label: 'Practices' },
  { value: 'herbs', label: 'Herbs' },
  { value: 'foods', label: 'Foods' },
] as const;
type Topic = (typeof TOPICS)[number]['value'];

export const SeasonGuidance = memo(({ season }: Props): ReactElement => {
  const [topic, setTopic] = useState<Topic>('practices');
  return (
    <View style={styles.guidance}>
      <SegmentedControl
        label="Guidance"
        options={TOPICS}
        selectedValue={topic}
        onSelect={setTopic}
      />
      <DeferredContent>
        {topic === 'practices' && <SeasonPractices season={season} />}
        {topic === 'herbs' && <SeasonHerbs season={season} />}
        {topic === 'foods' && <SeasonFoods season={season} />}
      </DeferredContent>
    </View>
  );
});

const styles = StyleSheet.create({ guidance: { gap: spacing.card } });
