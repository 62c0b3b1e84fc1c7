import { render, screen } from '@testing-library/react-native';
import { DoshaClockDiagram } from './DoshaClockDiagram';
import { ElementsDiagram } from './ElementsDiagram';
import { SeasonalCycleDiagram } from './SeasonalCycleDiagram';
import { SixTastesDiagram } from './SixTastesDiagram';
import { YearWheel } from './YearWheel';

describe('the text equivalent of', () => {
  it("the elements diagram names each dosha's elements", () => {
    render(<ElementsDiagram />);

    expect(screen.getByRole('img')).toHaveAccessibleName(
      /Vata is space and air. Pitta is fire and water. Kapha is water and earth./,
    );
  });

  it('the six tastes diagram names the calming tastes', () => {
    render(<SixTastesDiagram />);

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Vata is calmed by sweet, sour and salty. Pitta is calmed by sweet, bitter and astringent. Kapha is calmed by pungent, bitter and astringent.',
    );
  });

  it("the dosha clock gives both of a dosha's periods", () => {
    render(<DoshaClockDiagram />);

    expect(screen.getByText('10 am to 2 pm, 10 pm to 2 am')).toBeOnTheScreen();
  });

  it("the seasonal cycle gives a dosha's three stages", () => {
    render(<SeasonalCycleDiagram />);

    expect(
      screen.getByText(
        'Gathers in late winter, peaks in spring and settles in summer',
      ),
    ).toBeOnTheScreen();
  });

  it("the year wheel gives today's position", () => {
    render(<YearWheel localDate="2026-01-20" hemisphere="south" />);

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Year wheel. Today is day 6 of 59 in Varsha.',
    );
  });
});
