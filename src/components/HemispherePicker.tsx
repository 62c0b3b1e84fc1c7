import IconWorld from '@tabler/icons-react-native/IconWorld';
import type { ReactElement } from 'react';
import { catalog } from '../catalog';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectHemisphere, selectSeason } from '../store/selectors/calendar';
import { updateProfile } from '../store/thunks/profile';
import type { Hemisphere } from '../types/ayurveda';
import { Card } from './Card';
import { ErrorNotice } from './ErrorNotice';
import { ListRow } from './ListRow';
import { SegmentedControl } from './SegmentedControl';

const OPTIONS = [
  { value: 'north', label: 'North' },
  { value: 'south', label: 'South' },
] as const;

/** Saves the choice at once. */
export function HemispherePicker(): ReactElement {
  const dispatch = useAppDispatch();
  const selectedHemisphere = useAppSelector(selectHemisphere);
  const { name, subtitle } = catalog.seasonTexts[useAppSelector(selectSeason)];
  const saving = useAsyncAction((hemisphere: Hemisphere) =>
    dispatch(updateProfile({ hemisphere })),
  );
  return (
    <Card>
      <ListRow
        icon={IconWorld}
        title="Your hemisphere"
        detail={`It is ${name}, ${subtitle.toLowerCase()}, in the ${selectedHemisphere}`}
      />
      <SegmentedControl
        label="Hemisphere"
        options={OPTIONS}
        selectedValue={selectedHemisphere}
        onSelect={saving.runAction}
      />
      {saving.hasFailed && <ErrorNotice />}
    </Card>
  );
}
