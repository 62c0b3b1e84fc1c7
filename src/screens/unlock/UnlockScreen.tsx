import { StackActions, useIsFocused } from '@react-navigation/native';
import IconChartLine from '@tabler/icons-react-native/IconChartLine';
import { useEffect, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LinkCard } from '../../components/LinkCard';
import { CoverScreen } from '../../components/screen/CoverScreen';
import { useAppSelector } from '../../store/hooks';
import { selectHasCheckins } from '../../store/selectors/checkins';
import { selectLifetimeUnlocked } from '../../store/selectors/profile';
import type { ScreenProps } from '../../types/routes';
import { BenefitList } from './BenefitList';
import { findRequestedItem, listCoverItems } from './coverItems';
import { PurchaseActions } from './PurchaseActions';

const UNLOCKED_TEXTS = {
  headline: 'It is all yours',
  summary: 'Thank you. There is nothing more to pay, ever.',
};

function getOfferTexts(requestedName?: string): typeof UNLOCKED_TEXTS {
  const terms = 'One payment, no subscription.';
  return requestedName === undefined
    ? { headline: 'All of Sandhya', summary: terms }
    : {
        headline: `Unlock ${requestedName}`,
        summary: `It comes with everything below.\n${terms}`,
      };
}

export function UnlockScreen({
  navigation,
  route,
}: ScreenProps<'Unlock'>): ReactElement {
  const lifetimeUnlocked = useAppSelector(selectLifetimeUnlocked);
  const hasCheckins = useAppSelector(selectHasCheckins);
  const isFocused = useIsFocused();
  const destination = route.params?.destination;
  const requestedItem = destination && findRequestedItem(destination);
  const requestedName =
    destination?.name === 'Checkin' ? 'the check-in' : requestedItem?.title;

  useEffect(() => {
    if (lifetimeUnlocked && isFocused && destination) {
      const createAction =
        destination.name === 'Tabs' ? StackActions.popTo : StackActions.replace;
      navigation.dispatch(createAction(destination.name, destination.params));
    }
  }, [lifetimeUnlocked, isFocused, destination, navigation]);

  return (
    <CoverScreen
      title="Sandhya Lifetime"
      coverItems={listCoverItems(requestedItem)}
      overlap={44}
      {...(lifetimeUnlocked ? UNLOCKED_TEXTS : getOfferTexts(requestedName))}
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
      <AppText variant="detail" align="center">
        The quiz, ritual, journal, seasons and podcast are always free. Sandhya
        has no ads and no trackers.
      </AppText>
    </CoverScreen>
  );
}
