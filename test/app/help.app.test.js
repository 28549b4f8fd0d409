import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { launchApp } from '../support/launchApp';
import { press } from '../support/userActions';

async function launchHelp(scenario = 'week20') {
  const phone = await launchApp({ scenario });
  await press('Get help');
  return phone;
}

test('Get help calls 112', async () => {
  const { services } = await launchHelp();

  await press('Call 112');

  expect(services.linkOpener.callPhoneNumber).toHaveBeenCalledWith('112');
});

test('116 117 can be called above the first card', async () => {
  const { services } = await launchHelp();

  const [firstText] = screen.getAllByText(/^(Call 116 117|Emergency services)$/);
  fireEvent.press(firstText);

  expect(services.linkOpener.callPhoneNumber).toHaveBeenCalledWith('116 117');
});

test('the labour ward shortcut scrolls to its warning signs', async () => {
  await launchHelp();
  fireEvent(screen.getByRole('heading', { name: 'Labour ward' }), 'layout', {
    nativeEvent: { layout: { y: 900 } },
  });

  await press('Labour ward', { index: 0 });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 900, animated: false });
});

test('after a loss the shortcuts omit the labour ward', async () => {
  await launchHelp('ended');

  expect(screen.queryByText('Labour ward')).toBeNull();
  expect(screen.getByText('If a life may be in danger')).toBeOnTheScreen();
});
