import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { getDoshaName } from '../../../catalog/queries';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Cautions } from '../../../components/Cautions';
import { Chip } from '../../../components/Chip';
import { DOSHA_ICONS } from '../../../components/doshaIcons';
import { PlayerScreen } from '../../../components/player/PlayerScreen';
import { WrapRow } from '../../../components/WrapRow';
import { useAppSelector } from '../../../store/hooks';
import { selectIsTaught } from '../../../store/selectors/breath';
import { onDarkColors } from '../../../theme/colors';
import type { Technique } from '../../../types/content';
import { BreathBackground } from '../BreathBackground';
import { BreathFlower } from '../BreathFlower';

interface Props {
  technique: Technique;
  onLearn(): void;
  onSkip(): void;
}

export function TechniqueOverview({
  technique,
  onLearn,
  onSkip,
}: Props): ReactElement {
  const { height } = useWindowDimensions();
  const isTaught = useAppSelector(state => selectIsTaught(state, technique));
  const fullness = useSharedValue(1);

  const footer = isTaught ? (
    <>
      <Button label="Skip teaching" variant="highlight" onPress={onSkip} />
      <Button label="Review the steps" variant="text" onPress={onLearn} />
    </>
  ) : (
    <Button label="Learn the steps" variant="highlight" onPress={onLearn} />
  );

  return (
    <PlayerScreen
      title={technique.title}
      background={<BreathBackground />}
      footer={footer}
    >
      <View style={styles.summary}>
        <BreathFlower
          techniqueId={technique.id}
          size={height * (isTaught ? 0.24 : 0.18)}
          fullness={fullness}
        />
        <AppText variant="question" role="heading" align="center">
          {technique.subtitle}
        </AppText>
        <AppText align="center" color={onDarkColors.textSecondary}>
          {technique.body}
        </AppText>
        <WrapRow justify="center">
          {technique.doshas.map(dosha => (
            <Chip
              key={dosha}
              label={getDoshaName(dosha)}
              icon={DOSHA_ICONS[dosha]}
              tone="onDark"
            />
          ))}
        </WrapRow>
      </View>
      {/* A beginner tries the technique during the steps, so the cautions precede them. */}
      {!isTaught && <Cautions cautions={technique.cautions} />}
    </PlayerScreen>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
});
