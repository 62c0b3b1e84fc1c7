import IconMoonStars from '@tabler/icons-react-native/IconMoonStars';
import IconSun from '@tabler/icons-react-native/IconSun';
import IconSunrise from '@tabler/icons-react-native/IconSunrise';
import type { ToneName } from '../theme/colors';
import type { TimeOfDay } from '../types/ayurveda';
import type { IconComponent } from '../types/icon';

export const RITUAL_MOMENTS: Record<
  TimeOfDay,
  { title: string; icon: IconComponent; tone: ToneName }
> = {
  morning: { title: 'Morning intention', icon: IconSunrise, tone: 'pitta' },
  midday: { title: 'Midday breath', icon: IconSun, tone: 'vata' },
  night: { title: 'Night reflection', icon: IconMoonStars, tone: 'kapha' },
};
