import { useEffect, useState, type ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { RITUAL_MOMENTS } from '../../../components/ritualMoments';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { readIntention } from '../../../store/thunks/journal';
import type { LocalDate } from '../../../types/ayurveda';

interface Props {
  localDate: LocalDate;
}

/** The intention that a reflection looks back on. */
export function MorningIntention({ localDate }: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const ritual = useAppSelector(state => state.ritual);
  const [intention, setIntention] = useState(
    ritual.date === localDate ? ritual.intention : null,
  );

  useEffect(() => {
    // The reflection can be written without it, so a failed read shows nothing.
    dispatch(readIntention(localDate)).then(setIntention, () =>
      setIntention(null),
    );
  }, [dispatch, localDate]);

  return (
    intention && (
      <Notice
        {...RITUAL_MOMENTS.morning}
        title="Your morning intention"
        lines={[intention.body]}
      />
    )
  );
}
