import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { AfterFirstFrame } from '../AfterFirstFrame';
import { ScreenContent, type ScreenChildren } from './ScreenContent';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface StackScreenProps extends ScreenHeaderProps {
  children: ScreenChildren;
  /** Fills the screen behind everything else. */
  background?: ReactNode;
  footer?: ReactNode;
  hidesNowPlaying?: boolean;
  hidesFooterDivider?: boolean;
  /** A new value remounts the content, scrolled to the top. */
  contentKey?: string | number;
}

/** A screen with a back button, a centred title, scrolling content and an optional footer. */
export function StackScreen({
  children,
  background,
  footer,
  hidesNowPlaying,
  hidesFooterDivider,
  contentKey,
  ...headerProps
}: StackScreenProps): ReactElement {
  const { horizontalPadding, topInset, bottomInset } = useScreenLayout();
  return (
    <ScreenFrame>
      {background}
      <View
        style={{ paddingTop: topInset, paddingHorizontal: horizontalPadding }}
      >
        <ScreenHeader {...headerProps} />
      </View>
      <ScreenContent
        key={contentKey}
        hidesFooterDivider={hidesFooterDivider}
        bottomClearance={footer ? 0 : bottomInset}
      >
        {children}
      </ScreenContent>
      <AfterFirstFrame>
        <ScreenFooter hidesNowPlaying={hidesNowPlaying}>{footer}</ScreenFooter>
      </AfterFirstFrame>
    </ScreenFrame>
  );
}
