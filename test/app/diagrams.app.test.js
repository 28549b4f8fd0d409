import { render, screen } from '@testing-library/react-native';
import { CareTimelineDiagram } from '../../src/components/diagrams/CareTimelineDiagram';
import { ServicesContext } from '../../src/context/ServicesContext';
import { LocaleProvider } from '../../src/i18n/LocaleProvider';

test.each([
  ['en', /^Weeks \d+–\d+, \d+–\d+/],
  ['ja', /^妊娠\d+〜\d+、\d+〜\d+/],
])('the care timeline uses the range sign of %s', (language, expectedCaption) => {
  render(
    <ServicesContext value={{ getFontScale: () => 1 }}>
      <LocaleProvider language={language}>
        <CareTimelineDiagram />
      </LocaleProvider>
    </ServicesContext>,
  );

  expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
});
