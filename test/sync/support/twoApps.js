// Runs two whole apps. They share one render tree, because the testing library fires events only in the last one.
import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState, View } from 'react-native';
import { App } from '../../../App';
import { createMemoryTransportPair } from '../../fakes/memorySyncTransport';
import { advanceTime, createPhone } from '../../support/launchApp';

/** Returns `phone` with `view`, the queries for its own screen, and the user's actions on it. */
function createApp(phone, testId) {
  const view = within(screen.getByTestId(testId));

  return {
    ...phone,
    view,

    /** Presses the topmost control for each of `names`, a label or text, in order. */
    async press(...names) {
      for (const name of names) {
        const control = [...view.queryAllByLabelText(name), ...view.queryAllByText(name)].at(-1);
        fireEvent.press(control ?? view.getByText(name));
        await advanceTime();
      }
    },

    async enterText(label, text) {
      fireEvent.changeText(view.getByLabelText(label), text);
      await advanceTime(0);
    },
  };
}

/** Returns `{ mother, partner, link }`. `link` is the result of `createMemoryTransportPair(faults)`. */
export async function launchTwoApps({ motherScenario = 'week20', partnerScenario = 'noDate', faults } = {}) {
  AppState.currentState = 'active';
  const link = createMemoryTransportPair(faults);
  const createLinkedPhone = (scenario, index) =>
    createPhone({ scenario, services: { createSyncTransport: () => link.transports[index] } });
  const phones = [await createLinkedPhone(motherScenario, 0), await createLinkedPhone(partnerScenario, 1)];

  render(
    <View>
      {phones.map(({ services }, index) => (
        <View key={index} testID={`phone-${index}`}>
          <App services={services} />
        </View>
      ))}
    </View>,
  );
  await advanceTime();

  const [mother, partner] = phones.map((phone, index) => createApp(phone, `phone-${index}`));
  return { mother, partner, link };
}

/** Opens Sync on both phones. The mother hosts and the partner selects her phone. */
export async function connectApps({ mother, partner }) {
  await mother.press('Me', 'Partner sync', 'Host');
  await partner.press('Me', 'Partner sync', 'Join', 'Nearby phone 1');
}

/** Connects two unpaired phones and confirms the code on both. */
export async function pairApps({ mother, partner }) {
  await connectApps({ mother, partner });
  await mother.press('Yes, the codes match');
  await partner.press('Yes, the codes match');
}

export async function closeResults({ mother, partner }) {
  await mother.press('Done');
  await partner.press('Done');
}

/** Returns two apps that have paired and synced once, and have left the Sync screen. */
export async function launchPairedApps(options) {
  const apps = await launchTwoApps(options);
  await pairApps(apps);
  await closeResults(apps);
  return apps;
}
