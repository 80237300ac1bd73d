import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { renderSignedIn } from '../../testing/render';
import { WatchSetupScreen } from './watch-setup-screen';
import { WatchStatus } from './watch-status';

const mockWatch = { status: {}, listeners: new Set(), sendConfig: jest.fn() };

jest.mock('../../../modules/watch-link', () => ({
  watchLink: {
    status: () => mockWatch.status,
    onStatus(listener) {
      mockWatch.listeners.add(listener);
      return () => mockWatch.listeners.delete(listener);
    },
    sendConfig: (json) => mockWatch.sendConfig(JSON.parse(json)),
  },
}));

const watchReports = (changes) =>
  act(() => {
    mockWatch.status = { ...mockWatch.status, ...changes };
    for (const listener of mockWatch.listeners) listener();
  });
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

beforeEach(() => {
  mockWatch.status = { paired: true, installed: true, reachable: true, configVersion: 0 };
  mockWatch.sendConfig.mockReset();
});

test('acceptance 5: a low limit above the high one shows an error and sends nothing', async () => {
  await renderSignedIn(<WatchSetupScreen />);
  await type('Low limit (km/h)', '20');
  await type('High limit (km/h)', '15');
  await press('Send to watch');
  await screen.findByText('The low limit must be less than the high limit.');
  expect(mockWatch.sendConfig).not.toHaveBeenCalled();
});

test('acceptance 6: each send carries the pages under a new version, and the screen follows its delivery', async () => {
  await renderSignedIn(<WatchSetupScreen />);
  await press('Remove page 1');
  await press('Send to watch');
  await screen.findByText(/^Version 1 is sent, and not on the watch yet/);

  await press('Add page');
  screen.getByText('Your changes are not sent yet.');
  within(screen.getByLabelText(/^Preview/)).getByLabelText('Page 3');
  await press('Send to watch');
  await screen.findByText(/^Version 2 is sent/);
  const sent = mockWatch.sendConfig.mock.calls.map(([config]) => [config.version, config.pages.length]);
  expect(sent).toEqual([
    [1, 2],
    [2, 3],
  ]);

  await watchReports({ configVersion: 1 });
  screen.getByText(/^Version 2 is sent/);
  await watchReports({ configVersion: 2 });
  screen.getByText('Version 2 is on the watch.');
  await watchReports({ installed: false });
  screen.getByText(/^Version 2 is saved/);
});

test('a send that fails says so and keeps the changes, and versions go on from a watch that is ahead', async () => {
  await watchReports({ configVersion: 7 });
  mockWatch.sendConfig.mockRejectedValueOnce(new Error('The link is down.'));
  await renderSignedIn(<WatchSetupScreen />, { units: 'kn' });
  await type('High limit (kn)', '10');
  await press('Send to watch');
  await screen.findByText(/went wrong/);
  screen.getByText('Your changes are not sent yet.');

  await press('Send to watch');
  await screen.findByText(/^Version 8 is sent/);
  expect(mockWatch.sendConfig.mock.lastCall[0]).toMatchObject({ units: 'kn', alertHighMs: expect.closeTo(5.144) });
});

test("Home's line follows the watch", async () => {
  await renderSignedIn(<WatchStatus />);
  screen.getByText('Watch connected');
  await watchReports({ reachable: false });
  screen.getByText('Watch not connected');
  await watchReports({ installed: false });
  screen.getByText('Install the watch app');
  await watchReports({ paired: false });
  screen.getByText(/pair an Apple Watch/);
});
