import IconFlame from '@tabler/icons-react-native/IconFlame';
import IconMoonStars from '@tabler/icons-react-native/IconMoonStars';
import IconShieldLock from '@tabler/icons-react-native/IconShieldLock';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ListRow } from '../../components/ListRow';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ScreenFrame } from '../../components/screen/ScreenFrame';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useAppDispatch } from '../../store/hooks';
import { updateProfile } from '../../store/thunks/profile';
import { radii } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import type { ScreenProps } from '../../types/routes';
import { WelcomeHero } from './WelcomeHero';

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { horizontalPadding } = useScreenLayout();
  const skipping = useAsyncAction(async () => {
    await dispatch(updateProfile({ hasCompletedWelcome: true }));
    navigation.replace('Tabs');
  });

  return (
    <ScreenFrame hasDarkTop>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <WelcomeHero />
        <View
          style={[
            styles.sheet,
            {
              backgroundColor: colors.background,
              paddingHorizontal: horizontalPadding,
            },
          ]}
        >
          <ListRow
            icon={IconFlame}
            title="Know your nature"
            detail="A three-minute quiz finds your dosha"
          />
          <ListRow
            icon={IconMoonStars}
            title="Follow season and moon"
            detail="Breath, food and rest that suit today"
          />
          <ListRow
            icon={IconShieldLock}
            title="Keep it to yourself"
            detail="No account. Your words stay with you"
          />
        </View>
      </ScrollView>
      <ScreenFooter>
        {skipping.hasFailed && <ErrorNotice />}
        <Button
          label="Take the quiz"
          onPress={() => navigation.navigate('Quiz')}
        />
        <Button
          label="Skip for now"
          variant="text"
          onPress={skipping.runAction}
        />
      </ScreenFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  sheet: {
    marginTop: -radii.hero,
    paddingTop: 24,
    paddingBottom: 14,
    gap: 10,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
  },
});
