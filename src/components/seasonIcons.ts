import IconChristmasTree from '@tabler/icons-react-native/IconChristmasTree';
import IconCloudRain from '@tabler/icons-react-native/IconCloudRain';
import IconFlower from '@tabler/icons-react-native/IconFlower';
import IconLeaf from '@tabler/icons-react-native/IconLeaf';
import IconSnowflake from '@tabler/icons-react-native/IconSnowflake';
import IconSun from '@tabler/icons-react-native/IconSun';
import type { Season } from '../types/ayurveda';
import type { IconComponent } from '../types/icon';

export const SEASON_ICONS: Record<Season, IconComponent> = {
  shishira: IconSnowflake,
  vasanta: IconFlower,
  grishma: IconSun,
  varsha: IconCloudRain,
  sharat: IconLeaf,
  hemanta: IconChristmasTree,
};
