import { StackActions, useIsFocused } from '@react-navigation/native';
import IconChartLine from '@tabler/icons-react-native/IconChartLine';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconInfinity from '@tabler/icons-react-native/IconInfinity';
import { useEffect, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LinkCard } from '../../components/LinkCard';
import { ResultScreen } from '../../components/screen/ResultScreen';
import { showToast } from '../../components/ToastHost';
import { useAppSelector } from '../../store/hooks';
import { selectHasCheckins } from '../../store/selectors/checkins';
import { selectLifetimeUnlocked } from '../../store/selectors/profile';
import type { ScreenProps } from '../../types/routes';
import { BenefitList } from './BenefitList';
import { LockedArtworkStrip } from './LockedArtworkStrip';
import { PurchaseActions } from './PurchaseActions';

const OFFER_HERO = {
  overline: 'Yours for good',
  headline: 'All of Sandhya',
  summary: 'One payment, no subscription.',
  icon: IconInfinity,
};
const UNLOCKED_HERO = {
  overline: 'Unlocked',
  headline: 'It is all yours',
  summary: 'Thank you. There is nothing more to pay, ever.',
  icon: IconCheck,
};

export function UnlockScreen({
  navigation,
  route,
}: ScreenProps<'Unlock'>): ReactElement {
  const lifetimeUnlocked = useAppSelector(selectLifetimeUnlocked);
  const hasCheckins = useAppSelector(selectHasCheckins);
  const isFocused = useIsFocused();
  const destination = route.params?.destination;

  useEffect(() => {
    if (lifetimeUnlocked && isFocused && destination) {
      showToast('Sandhya Lifetime is yours');
      const createAction =
        destination.name === 'Tabs' ? StackActions.popTo : StackActions.replace;
      navigation.dispatch(createAction(destination.name, destination.params));
    }
  }, [lifetimeUnlocked, isFocused, destination, navigation]);

  return (
    <ResultScreen
      title="Sandhya Lifetime"
      tone="pitta"
      {...(lifetimeUnlocked ? UNLOCKED_HERO : OFFER_HERO)}
      footer={
        lifetimeUnlocked ? (
          <Button label="Continue" onPress={navigation.goBack} />
        ) : (
          <PurchaseActions />
        )
      }
    >
      <BenefitList />
      {hasCheckins && !lifetimeUnlocked && (
        <LinkCard
          icon={IconChartLine}
          title="Your past check-ins"
          detail="They stay yours to read"
          onPress={() => navigation.navigate('CheckinHistory')}
        />
      )}
      <LockedArtworkStrip />
      <AppText variant="detail" align="center">
        The quiz, ritual, journal, seasons and podcast are always free. Sandhya
        has no ads and no trackers.
      </AppText>
    </ResultScreen>
  );
}
