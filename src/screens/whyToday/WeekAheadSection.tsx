import IconBasket from '@tabler/icons-react-native/IconBasket';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectWeekAhead } from '../../store/selectors/picks';
import { WeekDayRow } from './WeekDayRow';

export function WeekAheadSection(): ReactElement {
  const navigation = useAppNavigation();
  const days = useAppSelector(selectWeekAhead);
  return (
    <Section title="The week ahead">
      <Card>
        {days.map((day, index) => (
          <WeekDayRow key={day.localDate} {...day} isToday={index === 0} />
        ))}
      </Card>
      <Button
        label="Shopping list"
        icon={IconBasket}
        variant="secondary"
        onPress={() => navigation.navigate('ShoppingList')}
      />
    </Section>
  );
}
