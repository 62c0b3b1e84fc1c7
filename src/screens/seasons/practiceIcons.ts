import IconBed from '@tabler/icons-react-native/IconBed';
import IconDroplet from '@tabler/icons-react-native/IconDroplet';
import IconHome from '@tabler/icons-react-native/IconHome';
import IconMoonStars from '@tabler/icons-react-native/IconMoonStars';
import IconMug from '@tabler/icons-react-native/IconMug';
import IconSoup from '@tabler/icons-react-native/IconSoup';
import IconSun from '@tabler/icons-react-native/IconSun';
import IconTrees from '@tabler/icons-react-native/IconTrees';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import IconWalk from '@tabler/icons-react-native/IconWalk';
import type { SeasonPractice } from '../../types/content';
import type { IconComponent } from '../../types/icon';

export const PRACTICE_ICONS: Record<SeasonPractice['category'], IconComponent> =
  {
    bodyCare: IconDroplet,
    sunlight: IconSun,
    movement: IconWalk,
    food: IconSoup,
    drink: IconMug,
    rest: IconBed,
    moonlight: IconMoonStars,
    home: IconHome,
    nature: IconTrees,
    company: IconUsers,
  };
