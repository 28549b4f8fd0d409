// What a user does, in the English interface. A `name` is a control's whole label or text, or a pattern.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFormats } from '../../src/i18n/formats';
import { advanceTime } from './launchApp';

const MAX_MONTH_STEP_COUNT = 24;
const { formatDate } = createFormats('en');

/** Presses a control whose label, or one of whose texts, matches `name`: the topmost, or the one at `index`. */
export async function press(name, { index = -1 } = {}) {
  const control = [...screen.queryAllByLabelText(name), ...screen.queryAllByText(name)].at(index);
  fireEvent.press(control ?? screen.getByText(name));
  await advanceTime();
}

export async function openTab(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await advanceTime();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

function getShownMonth() {
  const [firstDay] = screen.getAllByLabelText(/^\w+day, 1 \w+ \d{4}/).slice(-1);
  const { props } = firstDay;
  return new Date(/1 \w+ \d{4}/.exec(props.accessibilityLabel ?? props['aria-label'])[0]);
}

/** Pages the topmost calendar to `date` and presses that day. */
export async function pressDate(date) {
  const dayLabel = new RegExp(`^${formatDate(date, 'fullWeekdayDate')}`);
  for (let step = 0; step < MAX_MONTH_STEP_COUNT && !screen.queryByLabelText(dayLabel); step += 1) {
    await press(getShownMonth() < new Date(date) ? 'Next month' : 'Previous month');
  }
  fireEvent.press(screen.getByLabelText(dayLabel));
  await advanceTime();
}

export async function pickDate(fieldLabel, date) {
  fireEvent.press(screen.getByLabelText(`${fieldLabel}:`, { exact: false }));
  await advanceTime();
  await pressDate(date);
}

/** Reports `appState` ('active', 'inactive' or 'background') to the app, as the phone would. */
export async function changeAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const activeListeners = calls
    .filter(
      ([eventName], index) => eventName === 'change' && results[index].value.remove.mock.calls.length === 0,
    )
    .map(([, listener]) => listener);
  AppState.currentState = appState;
  await act(async () => activeListeners.forEach((listener) => listener(appState)));
  await advanceTime(0);
}
