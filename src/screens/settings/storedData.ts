import IconAdjustments from '@tabler/icons-react-native/IconAdjustments';
import IconChartDonut from '@tabler/icons-react-native/IconChartDonut';
import IconDatabase from '@tabler/icons-react-native/IconDatabase';
import IconHeadphones from '@tabler/icons-react-native/IconHeadphones';
import IconInfinity from '@tabler/icons-react-native/IconInfinity';
import IconNotebook from '@tabler/icons-react-native/IconNotebook';
import IconScale from '@tabler/icons-react-native/IconScale';
import IconSunrise from '@tabler/icons-react-native/IconSunrise';
import IconWind from '@tabler/icons-react-native/IconWind';
import type { ListRowProps } from '../../components/ListRow';
import type { FIXED_KEYS, KEY_PREFIXES } from '../../store/persistence/keys';

interface StoredDataGroup extends ListRowProps {
  /** The storage keys that `detail` describes. A test requires a group for every key. */
  keyNames: (keyof typeof FIXED_KEYS | keyof typeof KEY_PREFIXES)[];
}

export const STORED_DATA_GROUPS: readonly StoredDataGroup[] = [
  {
    icon: IconChartDonut,
    title: 'Constitution',
    detail:
      'Your latest quiz answers, their result and when you took the quiz.',
    keyNames: ['profile', 'quizAnswers'],
  },
  {
    icon: IconSunrise,
    title: 'Daily ritual',
    detail: "Each day's intention, and which moments you completed.",
    keyNames: ['ritual'],
  },
  {
    icon: IconNotebook,
    title: 'Journal',
    detail:
      'Your entries with their dates, unsaved drafts, and a temporary copy of an export.',
    keyNames: ['journal', 'draft'],
  },
  {
    icon: IconWind,
    title: 'Practice',
    detail:
      'What you practised, when and for how long, your session count, the techniques you have learnt and the cautions you have confirmed.',
    keyNames: [
      'profile',
      'session',
      'unfinishedTimerSession',
      'techniqueProgress',
    ],
  },
  {
    icon: IconScale,
    title: 'Check-ins',
    detail: 'The date, answers, result and suggestions of each one.',
    keyNames: ['checkin'],
  },
  {
    icon: IconHeadphones,
    title: 'Audio',
    detail: 'Your downloads, and where you left each podcast episode.',
    keyNames: ['downloads', 'episodePositions'],
  },
  {
    icon: IconAdjustments,
    title: 'Preferences',
    detail:
      'Your hemisphere, reminder times, breath and timer choices, and ticks on the shopping list.',
    keyNames: ['profile', 'breathSettings', 'timerSettings', 'shoppingTicks'],
  },
  {
    icon: IconInfinity,
    title: 'Purchase',
    detail:
      "Whether you own Sandhya Lifetime, and the store's reference for it.",
    keyNames: ['profile'],
  },
  {
    icon: IconDatabase,
    title: 'Housekeeping',
    detail:
      'A random profile number, the version of your records, an index of the newest ones, and any damaged record, kept as it was.',
    keyNames: ['profile', 'schemaVersion', 'recentKeys', 'invalid'],
  },
];
