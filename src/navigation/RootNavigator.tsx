import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useDeviceSync } from '../hooks/useDeviceSync';
import { DownloadsScreen } from '../screens/audio/DownloadsScreen';
import { PodcastScreen } from '../screens/audio/PodcastScreen';
import { TrackPlayerScreen } from '../screens/audio/TrackPlayerScreen';
import { BreathPlayerScreen } from '../screens/breath/BreathPlayerScreen';
import { GuideScreen } from '../screens/guide/GuideScreen';
import { GuideChapterScreen } from '../screens/guide/GuideChapterScreen';
import { SourcesScreen } from '../screens/guide/SourcesScreen';
import { HerbScreen } from '../screens/herbsAndRecipes/HerbScreen';
import { HerbsAndRecipesScreen } from '../screens/herbsAndRecipes/HerbsAndRecipesScreen';
import { RecipeScreen } from '../screens/herbsAndRecipes/RecipeScreen';
import { JournalEditorScreen } from '../screens/journal/JournalEditorScreen';
import { ConstitutionScreen } from '../screens/onboarding/ConstitutionScreen';
import { QuizScreen } from '../screens/onboarding/QuizScreen';
import { QuizResultScreen } from '../screens/onboarding/QuizResultScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { SessionHistoryScreen } from '../screens/practice/SessionHistoryScreen';
import { SeasonPracticeScreen } from '../screens/seasons/SeasonPracticeScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { LicencesScreen } from '../screens/settings/LicencesScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TimerScreen } from '../screens/timer/TimerScreen';
import { UnlockScreen } from '../screens/unlock/UnlockScreen';
import { UnlockToast } from '../screens/unlock/UnlockToast';
import { CheckinScreen } from '../screens/vikriti/CheckinScreen';
import { CheckinHistoryScreen } from '../screens/vikriti/CheckinHistoryScreen';
import { CheckinQuestionsScreen } from '../screens/vikriti/CheckinQuestionsScreen';
import { CheckinResultScreen } from '../screens/vikriti/CheckinResultScreen';
import { ShoppingListScreen } from '../screens/whyToday/ShoppingListScreen';
import { WhyTodayScreen } from '../screens/whyToday/WhyTodayScreen';
import { useAppSelector } from '../store/hooks';
import type { RootStackParamList } from '../types/routes';
import { renderScreenLayout } from './renderScreenLayout';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';
import { useReminderNavigation } from './useReminderNavigation';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** From iOS 26 a swipe anywhere closes a screen, which would compete with its slider. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export function RootNavigator(): ReactElement {
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const hasCompletedWelcome = useAppSelector(
    state => state.profile.hasCompletedWelcome,
  );
  useDeviceSync();
  useReminderNavigation(navigationRef);

  return (
    <NavigationContainer ref={navigationRef} theme={useNavigationTheme()}>
      <Stack.Navigator
        initialRouteName={hasCompletedWelcome ? 'Tabs' : 'Welcome'}
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Quiz" component={QuizScreen} />
        <Stack.Screen name="QuizResult" component={QuizResultScreen} />
        <Stack.Screen name="Constitution" component={ConstitutionScreen} />
        <Stack.Screen name="WhyToday" component={WhyTodayScreen} />
        <Stack.Screen name="ShoppingList" component={ShoppingListScreen} />
        <Stack.Screen name="Checkin" component={CheckinScreen} />
        <Stack.Screen
          name="CheckinQuestions"
          component={CheckinQuestionsScreen}
        />
        <Stack.Screen name="CheckinResult" component={CheckinResultScreen} />
        <Stack.Screen name="CheckinHistory" component={CheckinHistoryScreen} />
        <Stack.Screen name="Unlock" component={UnlockScreen} />
        <Stack.Screen name="BreathPlayer" component={BreathPlayerScreen} />
        <Stack.Screen
          name="Timer"
          component={TimerScreen}
          options={EDGE_SWIPE_ONLY}
        />
        <Stack.Screen name="SessionHistory" component={SessionHistoryScreen} />
        <Stack.Screen
          name="TrackPlayer"
          component={TrackPlayerScreen}
          options={EDGE_SWIPE_ONLY}
        />
        <Stack.Screen name="Podcast" component={PodcastScreen} />
        <Stack.Screen name="Downloads" component={DownloadsScreen} />
        <Stack.Screen name="SeasonPractice" component={SeasonPracticeScreen} />
        <Stack.Screen
          name="HerbsAndRecipes"
          component={HerbsAndRecipesScreen}
        />
        <Stack.Screen name="Recipe" component={RecipeScreen} />
        <Stack.Screen name="Herb" component={HerbScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="GuideChapter" component={GuideChapterScreen} />
        <Stack.Screen name="Sources" component={SourcesScreen} />
        <Stack.Screen name="JournalEditor" component={JournalEditorScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
      </Stack.Navigator>
      <UnlockToast />
    </NavigationContainer>
  );
}
