import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { GradientFill } from '../GradientFill';
import { LeafSprig } from '../illustrations/LeafSprig';

export const QuestionnaireBackground = memo((): ReactElement => {
  const { colors, questionnaire } = useTheme();
  return (
    <>
      <GradientFill colors={questionnaire.gradient} direction="vertical" />
      <View style={[styles.sprig, styles.leftSprig]}>
        <LeafSprig size={120} color={colors.primary} />
      </View>
      <View style={[styles.sprig, styles.rightSprig]}>
        <LeafSprig size={170} color={colors.primary} />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  sprig: { position: 'absolute', bottom: 72, opacity: 0.12 },
  leftSprig: { left: -28, transform: [{ rotate: '24deg' }] },
  rightSprig: { right: -36, transform: [{ rotate: '-24deg' }] },
});
