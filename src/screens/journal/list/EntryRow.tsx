import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { TimeLabel } from '../../../components/timeline/TimeLabel';
import { Touchable } from '../../../components/Touchable';
import { WrapRow } from '../../../components/WrapRow';
import { getExcerpt } from '../../../domain/journalSearch';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { spacing } from '../../../theme/layout';
import { fonts } from '../../../theme/typography';
import { useTheme } from '../../../theme/useTheme';
import type { JournalEntry } from '../../../types/records';
import { ENTRY_TYPES } from '../entryTypes';

interface Props {
  entry: JournalEntry;
  searchTerms: readonly string[];
}

export const EntryRow = memo(({ entry, searchTerms }: Props): ReactElement => {
  const navigation = useAppNavigation();
  const { colors, tones } = useTheme();
  const { name, icon, tone } = ENTRY_TYPES[entry.type];
  const matchStyle = [
    styles.match,
    { color: tones.pitta.text, backgroundColor: tones.pitta.tint },
  ];
  return (
    <Touchable
      onPress={() => navigation.navigate('JournalEditor', { entry })}
      style={styles.row}
    >
      <WrapRow justify="space-between">
        <View style={styles.type}>
          <Icon icon={icon} color={tones[tone].text} size={16} />
          <AppText
            variant="overline"
            color={tones[tone].text}
            style={styles.name}
          >
            {name}
          </AppText>
        </View>
        <TimeLabel timestamp={entry.createdAt} />
      </WrapRow>
      <AppText numberOfLines={4} color={colors.textPrimary}>
        {getExcerpt(entry.body, searchTerms).map(({ text, isMatch }, index) =>
          isMatch ? (
            <Text key={index} style={matchStyle}>
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { padding: spacing.card, gap: 6 },
  type: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  match: { fontFamily: fonts.semiBold },
});
