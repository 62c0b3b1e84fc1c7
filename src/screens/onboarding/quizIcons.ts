import IconBolt from '@tabler/icons-react-native/IconBolt';
import IconBone from '@tabler/icons-react-native/IconBone';
import IconBowlSpoon from '@tabler/icons-react-native/IconBowlSpoon';
import IconBulb from '@tabler/icons-react-native/IconBulb';
import IconCloud from '@tabler/icons-react-native/IconCloud';
import IconEye from '@tabler/icons-react-native/IconEye';
import IconHandStop from '@tabler/icons-react-native/IconHandStop';
import IconMan from '@tabler/icons-react-native/IconMan';
import IconMessageCircle from '@tabler/icons-react-native/IconMessageCircle';
import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import IconRipple from '@tabler/icons-react-native/IconRipple';
import IconScale from '@tabler/icons-react-native/IconScale';
import IconTemperature from '@tabler/icons-react-native/IconTemperature';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import IconWalk from '@tabler/icons-react-native/IconWalk';
import IconZzz from '@tabler/icons-react-native/IconZzz';
import type { IconComponent } from '../../types/icon';

const ICONS_BY_QUESTION_ID: Record<string, IconComponent> = {
  frame: IconMan,
  skin: IconHandStop,
  hair: IconRipple,
  eyes: IconEye,
  joints: IconBone,
  digestion: IconBowlSpoon,
  bowels: IconRefresh,
  temperature: IconTemperature,
  sleep: IconZzz,
  dreams: IconCloud,
  speech: IconMessageCircle,
  action: IconWalk,
  memory: IconBulb,
  stress: IconBolt,
  friendship: IconUsers,
};

export function getQuizIcon(questionId: string): IconComponent {
  return ICONS_BY_QUESTION_ID[questionId] ?? IconScale;
}
