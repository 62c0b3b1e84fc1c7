import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSeasonName } from '../../catalog/queries';
import { AppText } from '../../components/AppText';
import { SeasonThumbnail } from '../../components/illustrations/landscapes/SeasonThumbnail';
import { Touchable } from '../../components/Touchable';
import { onDarkColors } from '../../theme/colors';
import { radii } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import type { Season } from '../../types/ayurveda';

interface Props {
  season: Season;
  isCurrent: boolean;
  isSelected: boolean;
  onSelect(season: Season): void;
}

/** The border plus its gap from the thumbnail. */
export const SELECTION_RING_WIDTH = 4;

export const SeasonOption = memo(
  ({ season, isCurrent, isSelected, onSelect }: Props): ReactElement => {
    const { colors } = useTheme();
    const name = getSeasonName(season);
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={isCurrent ? `${name}, now` : name}
        onPress={() => onSelect(season)}
        style={styles.option}
      >
        <View
          style={[
            styles.ring,
            { borderColor: isSelected ? colors.primary : colors.background },
          ]}
        >
          <View
            style={[styles.thumbnail, { backgroundColor: colors.surfaceMuted }]}
          >
            <SeasonThumbnail season={season} />

            {isCurrent && (
              <View aria-hidden style={styles.badge}>
                <AppText
                  variant="label"
                  color={onDarkColors.onHighlight}
                  maxFontSizeMultiplier={1.3}
                  style={styles.label}
                >
                  Now
                </AppText>
              </View>
            )}
          </View>
        </View>
        <AppText
          variant="label"
          align="center"
          color={isSelected ? colors.primary : undefined}
          style={styles.label}
        >
          {name}
        </AppText>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  option: { flexGrow: 1, minWidth: 57 },
  ring: {
    borderWidth: SELECTION_RING_WIDTH / 2,
    padding: SELECTION_RING_WIDTH / 2,
    borderRadius: radii.iconTile + SELECTION_RING_WIDTH,
  },
  thumbnail: {
    height: 58,
    alignItems: 'center',
    borderRadius: radii.iconTile,
    overflow: 'hidden',
  },
  badge: {
    marginTop: 4,
    paddingHorizontal: 3,
    borderRadius: radii.pill,
    backgroundColor: onDarkColors.accent,
  },
  label: { fontSize: 11, lineHeight: 17, paddingHorizontal: 3 },
});
