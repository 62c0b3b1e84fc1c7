import IconBolt from '@tabler/icons-react-native/IconBolt';
import IconBowlSpoon from '@tabler/icons-react-native/IconBowlSpoon';
import IconCloud from '@tabler/icons-react-native/IconCloud';
import IconHandStop from '@tabler/icons-react-native/IconHandStop';
import IconLungs from '@tabler/icons-react-native/IconLungs';
import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import IconScale from '@tabler/icons-react-native/IconScale';
import IconSoup from '@tabler/icons-react-native/IconSoup';
import IconSunrise from '@tabler/icons-react-native/IconSunrise';
import IconTemperature from '@tabler/icons-react-native/IconTemperature';
import IconToolsKitchen2 from '@tabler/icons-react-native/IconToolsKitchen2';
import IconZzz from '@tabler/icons-react-native/IconZzz';
import { DOSHA_ICONS } from '../../components/doshaIcons';
import type { ToneName } from '../../theme/colors';
import type { Dosha } from '../../types/ayurveda';
import type { CheckinDomain, SuggestionKind } from '../../types/checkin';
import type { IconComponent } from '../../types/icon';

export const DOMAIN_ICONS: Record<CheckinDomain, IconComponent> = {
  appetite: IconToolsKitchen2,
  digestion: IconBowlSpoon,
  stool: IconRefresh,
  sleep: IconZzz,
  energy: IconBolt,
  temperature: IconTemperature,
  skin: IconHandStop,
  mind: IconCloud,
};

export const SUGGESTION_ICONS: Record<SuggestionKind, IconComponent> = {
  food: IconSoup,
  breath: IconLungs,
  routine: IconSunrise,
};

export function getDriftAppearance(drift: Dosha | null): {
  icon: IconComponent;
  tone: ToneName;
} {
  return drift === null
    ? { icon: IconScale, tone: 'neutral' }
    : { icon: DOSHA_ICONS[drift], tone: drift };
}
