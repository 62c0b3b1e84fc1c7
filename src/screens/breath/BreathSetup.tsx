import IconHourglass from '@tabler/icons-react-native/IconHourglass';
import IconPlayerPlay from '@tabler/icons-react-native/IconPlayerPlay';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Cautions } from '../../components/Cautions';
import { ErrorNotice } from '../../components/ErrorNotice';
import { formatDuration } from '../../components/player/formatDuration';
import { PlayerScreen } from '../../components/player/PlayerScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import {
  buildBreathPlan,
  hasHolds,
  type BreathPlan,
} from '../../domain/breathPlan';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectNeedsAcknowledgement } from '../../store/selectors/breath';
import {
  acknowledgeCautions,
  beginBreathSession,
} from '../../store/thunks/breath';
import type { Technique } from '../../types/content';
import type { Session } from '../../types/records';
import { CautionsCheckbox } from './CautionsCheckbox';
import { CueSwitches } from './CueSwitches';
import { RoundCurve } from './RoundCurve';
import type { BreathSettingsForm } from './useBreathSettings';

interface Props {
  technique: Technique;
  settingsForm: BreathSettingsForm;
  onBegin(session: Session, plan: BreathPlan): void;
}

export function BreathSetup({
  technique,
  settingsForm,
  onBegin,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const needsAcknowledgement = useAppSelector(state =>
    selectNeedsAcknowledgement(state, technique),
  );
  const [hasCheckedCautions, setHasCheckedCautions] = useState(false);
  const isBlocked = needsAcknowledgement && !hasCheckedCautions;

  const { settings, changeSettings } = settingsForm;
  const { includesHolds, roundCountsByTechniqueId } = settings;
  const roundCount =
    technique.roundChoices.find(
      choice => choice === roundCountsByTechniqueId?.[technique.id],
    ) ?? technique.defaultRoundCount;
  const plan = buildBreathPlan(technique, roundCount, includesHolds);

  const beginning = useAsyncAction(async () => {
    if (hasCheckedCautions) {
      await dispatch(acknowledgeCautions(technique.id));
    }
    onBegin(dispatch(beginBreathSession(technique)), plan);
  });

  function changeRoundCount(choice: number): void {
    changeSettings({
      roundCountsByTechniqueId: {
        ...roundCountsByTechniqueId,
        [technique.id]: choice,
      },
    });
  }

  const footer = (
    <>
      {beginning.hasFailed && <ErrorNotice />}
      {isBlocked && (
        <AppText variant="label" align="center">
          Read and confirm the cautions to begin
        </AppText>
      )}
      <Button
        label="Begin"
        icon={IconPlayerPlay}
        variant="highlight"
        isDisabled={isBlocked}
        onPress={beginning.runAction}
      />
    </>
  );

  return (
    <PlayerScreen title={technique.title} footer={footer}>
      <View style={styles.plan}>
        <AppText variant="screenTitle" align="center">
          {formatDuration(plan.durationMs / 1000)}
        </AppText>
        <RoundCurve plan={buildBreathPlan(technique, 1, includesHolds)} />
        <AppText variant="overline">Rounds</AppText>
        <SegmentedControl
          label="Rounds"
          options={technique.roundChoices.map(value => ({
            value,
            label: String(value),
          }))}
          selectedValue={roundCount}
          onSelect={changeRoundCount}
        />
      </View>
      <Cautions cautions={technique.cautions} />
      {needsAcknowledgement && (
        <CautionsCheckbox
          isChecked={hasCheckedCautions}
          onChange={setHasCheckedCautions}
        />
      )}
      <Card style={styles.options}>
        {hasHolds(technique) && (
          <SwitchRow
            icon={IconHourglass}
            title="Holds"
            detail="A brief pause after each inhale"
            isOn={includesHolds}
            onChange={isOn => changeSettings({ includesHolds: isOn })}
          />
        )}
        <CueSwitches {...settingsForm} />
      </Card>
    </PlayerScreen>
  );
}

const styles = StyleSheet.create({
  plan: { gap: 8 },
  options: { borderWidth: 0, gap: 6, paddingVertical: 10 },
});
