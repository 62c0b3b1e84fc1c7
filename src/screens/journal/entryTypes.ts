import IconFeather from '@tabler/icons-react-native/IconFeather';
import IconHeart from '@tabler/icons-react-native/IconHeart';
import { catalog } from '../../catalog';
import { RITUAL_MOMENTS } from '../../components/ritualMoments';
import {
  getReflectionPrompt,
  type JournalEntryType,
} from '../../domain/journal';
import type { ToneName } from '../../theme/colors';
import type { LocalDate, TimeOfDay } from '../../types/ayurveda';
import type { IconComponent } from '../../types/icon';

interface EntryTypeDisplay {
  name: string;
  filterName: string;
  description: string;
  placeholder: string;
  icon: IconComponent;
  tone: ToneName;
  /** The sky of the editor's landscape. */
  sky: TimeOfDay;
}

export const ENTRY_TYPES: Record<JournalEntryType, EntryTypeDisplay> = {
  gratitude: {
    name: 'Gratitude',
    filterName: 'Gratitude',
    description: 'Something you are glad of',
    placeholder: 'Small things count...',
    icon: IconHeart,
    tone: 'primary',
    sky: 'midday',
  },
  intention: {
    name: 'Intention',
    filterName: 'Intentions',
    description: 'One line for the day',
    placeholder: 'Today I will...',
    icon: RITUAL_MOMENTS.morning.icon,
    tone: RITUAL_MOMENTS.morning.tone,
    sky: 'morning',
  },
  reflection: {
    name: 'Reflection',
    filterName: 'Reflections',
    description: 'A look back before sleep',
    placeholder: 'Begin anywhere...',
    icon: RITUAL_MOMENTS.night.icon,
    tone: RITUAL_MOMENTS.night.tone,
    sky: 'night',
  },
  sessionNote: {
    name: 'Session note',
    filterName: 'Session notes',
    description: 'How a practice felt',
    placeholder: 'Your breath, your body, your mood...',
    icon: IconFeather,
    tone: 'neutral',
    sky: 'midday',
  },
};

const FIXED_PROMPTS = {
  gratitude: 'What are you grateful for?',
  intention: 'How will you meet today?',
  sessionNote: 'What did you notice?',
};

export function getEntryPrompt(
  type: JournalEntryType,
  localDate: LocalDate,
): string {
  return type === 'reflection'
    ? getReflectionPrompt(catalog.reflectionPrompts, localDate)
    : FIXED_PROMPTS[type];
}
