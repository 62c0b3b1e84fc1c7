import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDoshaName } from '../../catalog/queries';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { formatMinutes } from '../../domain/format';
import { getFocusDosha } from '../../domain/vikriti';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useContentNavigation } from '../../hooks/useContentNavigation';
import { radii } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import type { VikritiCheckin } from '../../types/records';
import { getLinkedItem, listSuggestions } from './checkinCatalog';
import { getDriftAppearance, SUGGESTION_ICONS } from './checkinIcons';
import { describeSigns, getVerdict } from './checkinTexts';

interface Props {
  checkin: VikritiCheckin;
  isRaised?: boolean;
}

function getVerdictDetail({ answers, drift }: VikritiCheckin): string {
  const dosha = getFocusDosha(answers, drift);
  if (dosha === null) {
    return 'Three ways to stay steady';
  }
  const opening = drift ? 'Showing' : `With signs of ${getDoshaName(dosha)}`;
  return `${opening} in ${describeSigns(answers, dosha)}`;
}

/** This week's verdict above its three suggestions. */
export function WeekCard({ checkin, isRaised }: Props): ReactElement {
  const { tones } = useTheme();
  const navigation = useAppNavigation();
  const { openContent } = useContentNavigation();
  const { icon, tone } = getDriftAppearance(checkin.drift);
  return (
    <Card isRaised={isRaised}>
      <View style={[styles.verdict, { backgroundColor: tones[tone].tint }]}>
        <ListRow
          icon={icon}
          tone={tone}
          title={getVerdict(checkin.drift, 'present')}
          detail={getVerdictDetail(checkin)}
          onPress={() =>
            navigation.navigate('CheckinResult', { checkinId: checkin.id })
          }
        />
      </View>
      {listSuggestions(checkin.suggestionIds).map(suggestion => {
        const item = getLinkedItem(suggestion);
        return (
          <ListRow
            key={suggestion.id}
            icon={SUGGESTION_ICONS[suggestion.kind]}
            title={suggestion.title}
            detail={
              item
                ? `${item.title} · ${formatMinutes(item.durationSec)}`
                : suggestion.body
            }
            onPress={item ? () => openContent(item) : undefined}
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  verdict: {
    margin: -8,
    marginBottom: 0,
    paddingHorizontal: 8,
    paddingVertical: 10,
    borderRadius: radii.iconTile,
  },
});
