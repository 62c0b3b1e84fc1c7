import IconClock from '@tabler/icons-react-native/IconClock';
import IconLock from '@tabler/icons-react-native/IconLock';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMinutes } from '../domain/format';
import { useAccess } from '../hooks/useAccess';
import {
  useContentNavigation,
  type OpenableItem,
} from '../hooks/useContentNavigation';
import { spacing } from '../theme/layout';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconLabel } from './IconLabel';
import { WrapRow } from './WrapRow';

interface Props {
  item: OpenableItem;
  artwork: ReactNode;
  overline: string;
  detail: string;
  /** Shown below the detail. */
  children?: ReactNode;
}

/** A list card with artwork on the left. It opens its item, or Unlock when the item is locked. */
export function ArtworkCard({
  item,
  artwork,
  overline,
  detail,
  children,
}: Props): ReactElement {
  const { openContent } = useContentNavigation();
  const isAccessible = useAccess(item);
  return (
    <Card onPress={() => openContent(item)} style={styles.card}>
      <View style={styles.artwork}>{artwork}</View>
      <View style={styles.texts}>
        <WrapRow justify="space-between">
          <AppText variant="overline">{overline}</AppText>
          {!isAccessible && <IconLabel icon={IconLock} label="Lifetime" />}
          {isAccessible && item.durationSec !== null && (
            <IconLabel
              icon={IconClock}
              label={formatMinutes(item.durationSec)}
            />
          )}
        </WrapRow>
        <AppText variant="cardTitle">{item.title}</AppText>
        <AppText variant="detail">{detail}</AppText>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    minHeight: 100,
    padding: 0,
    gap: 0,
    overflow: 'hidden',
  },
  artwork: { width: '28%', maxWidth: 110 },
  texts: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.card,
    paddingVertical: 12,
  },
});
