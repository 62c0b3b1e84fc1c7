import IconDroplet from '@tabler/icons-react-native/IconDroplet';
import IconFlame from '@tabler/icons-react-native/IconFlame';
import IconWind from '@tabler/icons-react-native/IconWind';
import type { Dosha } from '../types/ayurveda';
import type { IconComponent } from '../types/icon';

export const DOSHA_ICONS: Record<Dosha, IconComponent> = {
  vata: IconWind,
  pitta: IconFlame,
  kapha: IconDroplet,
};
