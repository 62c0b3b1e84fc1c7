import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToneName } from '../theme/colors';
import { sizes } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import type { IconComponent } from '../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface ListRowProps {
  icon: IconComponent;
  tone?: ToneName;
  title: string;
  titleLineLimit?: number;
  detail?: string;
  /** Takes the chevron's position. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true when the row has `onPress`. */
  hasChevron?: boolean;
}

export function ListRow({
  icon,
  tone,
  title,
  titleLineLimit,
  detail,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const content = (
    <>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText
          variant="cardTitle"
          numberOfLines={titleLineLimit}
          color={tone === 'danger' ? colors.danger : undefined}
        >
          {title}
        </AppText>
        {detail !== undefined && <AppText variant="detail">{detail}</AppText>}
      </View>
      {trailing ??
        (hasChevron && (
          <Icon icon={IconChevronRight} color={colors.textMuted} size={18} />
        ))}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.touchTarget,
  },
  texts: { flex: 1 },
});
