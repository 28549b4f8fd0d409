import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/launchApp';
import { openTab, press } from '../support/userActions';

test("Settings leads to a font's copyright line and licence text", async () => {
  await launchApp({ scenario: 'typical' });
  await openTab('Me');
  await press(/^Settings/);
  await press('Open-source licences');

  await press(/^Rubik/);

  expect(screen.getByText(/^Copyright 2015 The Rubik Project Authors/)).toBeOnTheScreen();
  expect(screen.getByText(/^SIL OPEN FONT LICENSE Version 1.1/)).toBeOnTheScreen();
});
