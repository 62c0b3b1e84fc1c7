import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { RITUAL_MOMENTS } from '../../../components/ritualMoments';
import { useAppSelector } from '../../../store/hooks';
import { selectTimeOfDay } from '../../../store/selectors/calendar';
import { useTheme } from '../../../theme/useTheme';
import type { TimeOfDay } from '../../../types/ayurveda';

interface Props {
  moment: TimeOfDay;
  detail: string;
  isDone: boolean;
  onPress?: () => void;
  children?: ReactNode;
}

export function RitualCard({
  moment,
  detail,
  isDone,
  onPress,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const isCurrent = useAppSelector(selectTimeOfDay) === moment && !isDone;

  function renderStatus(): ReactElement | null {
    if (isDone) {
      return (
        <View accessible role="img" aria-label="Done">
          <Icon icon={IconCircleCheck} color={colors.primary} size={24} />
        </View>
      );
    }
    return isCurrent ? <Chip label="Now" /> : null;
  }

  return (
    <Card style={isCurrent && { borderColor: colors.primaryBorder }}>
      <ListRow
        {...RITUAL_MOMENTS[moment]}
        detail={detail}
        trailing={renderStatus()}
        onPress={onPress}
      />
      {children}
    </Card>
  );
}
