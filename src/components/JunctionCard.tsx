import IconArrowDownRight from '@tabler/icons-react-native/IconArrowDownRight';
import IconArrowUpRight from '@tabler/icons-react-native/IconArrowUpRight';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { catalog } from '../catalog';
import { formatLocalDate } from '../domain/format';
import { getSeasonJunction } from '../domain/season';
import { useAppSelector } from '../store/hooks';
import { selectHemisphere, selectLocalDate } from '../store/selectors/calendar';
import { radii } from '../theme/layout';
import { AppText } from './AppText';
import { Card } from './Card';
import { SeasonLandscape } from './illustrations/landscapes/SeasonLandscape';
import { ListRow } from './ListRow';

/** Renders only during the fortnight around a change of season. */
export function JunctionCard(): ReactElement | null {
  const localDate = useAppSelector(selectLocalDate);
  const junction = getSeasonJunction(
    localDate,
    useAppSelector(selectHemisphere),
  );
  if (junction === null) {
    return null;
  }
  const { outgoingSeason, incomingSeason, changeDate } = junction;
  const outgoing = catalog.seasonTexts[outgoingSeason];
  const incoming = catalog.seasonTexts[incomingSeason];
  const verb = localDate > changeDate ? 'began' : 'begins';
  return (
    <Card>
      <View style={styles.landscapes}>
        {[outgoingSeason, incomingSeason].map(season => (
          <View key={season} style={styles.landscape}>
            <SeasonLandscape
              season={season}
              timeOfDay="midday"
              landHeight={52}
            />
          </View>
        ))}
      </View>
      <View>
        <AppText variant="overline">Between seasons</AppText>
        <AppText
          variant="section"
          role="heading"
        >{`${outgoing.name} turns to ${incoming.name}`}</AppText>
        <AppText variant="detail">{`${incoming.name} ${verb} on ${formatLocalDate(changeDate)}. Change a little each day over these two weeks.`}</AppText>
      </View>
      <ListRow
        icon={IconArrowDownRight}
        tone="neutral"
        title="Ease out"
        detail={outgoing.easeOut}
      />
      <ListRow
        icon={IconArrowUpRight}
        title="Bring in"
        detail={incoming.bringIn}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  landscapes: {
    flexDirection: 'row',
    gap: 2,
    height: 72,
    borderRadius: radii.iconTile,
    overflow: 'hidden',
  },
  landscape: { flex: 1 },
});
