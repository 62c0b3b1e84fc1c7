import { memo, type ReactElement } from 'react';
import { getSeasonName } from '../../catalog/queries';
import { LinkCard } from '../../components/LinkCard';
import { isMisdated } from '../../domain/checkinSchedule';
import { getSeason } from '../../domain/season';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import {
  selectHemisphere,
  selectLocalDate,
} from '../../store/selectors/calendar';
import type { VikritiCheckin } from '../../types/records';
import { getDriftAppearance } from './checkinIcons';
import { formatCheckinDate, getShortVerdict } from './checkinTexts';

interface Props {
  checkin: VikritiCheckin;
}

/** A dated verdict that opens the full result. */
export const CheckinCard = memo(({ checkin }: Props): ReactElement => {
  const navigation = useAppNavigation();
  const today = useAppSelector(selectLocalDate);
  const hemisphere = useAppSelector(selectHemisphere);
  const { id, localDate, drift } = checkin;
  const note = isMisdated(localDate, today)
    ? 'Clock was set ahead'
    : getSeasonName(getSeason(localDate, hemisphere));
  return (
    <LinkCard
      {...getDriftAppearance(drift)}
      title={getShortVerdict(checkin)}
      detail={`${formatCheckinDate(localDate, today)} · ${note}`}
      onPress={() => navigation.navigate('CheckinResult', { checkinId: id })}
    />
  );
});
