import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { sizes } from '../../theme/layout';
import { AppText } from '../AppText';
import { IconButton, type IconAction } from '../IconButton';
import { ScreenContent, type ScreenChildren } from './ScreenContent';
import { ScreenFrame } from './ScreenFrame';

interface Props {
  title: string;
  action?: IconAction;
  children: ScreenChildren;
}

/** A tab with a large title, whose content scrolls clear of the floating tab bar. */
export function TabScreen({ title, action, children }: Props): ReactElement {
  const { horizontalPadding, topInset } = useScreenLayout();
  const bottomClearance = useBottomClearance();
  return (
    <ScreenFrame>
      <View
        style={[
          styles.header,
          { marginTop: topInset, paddingHorizontal: horizontalPadding },
        ]}
      >
        <AppText variant="screenTitle" role="heading">
          {title}
        </AppText>
        {action && <IconButton {...action} />}
      </View>
      <ScreenContent bottomClearance={bottomClearance}>
        {children}
      </ScreenContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
