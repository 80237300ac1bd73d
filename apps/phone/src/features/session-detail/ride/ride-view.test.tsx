import { analyse } from '@pumpfoil/core/analysis/analyse';
import { simulateRide } from '@pumpfoil/core/simulator/simulate-ride';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderSignedIn } from '../../../testing/render';
import { RideView } from './ride-view';

const { analysis, track } = analyse(
  simulateRide({ seed: 1, startedAt: '2026-06-05T15:00:00Z', durationS: 300 }).recording,
);
const ride = { ...analysis, stats: analysis, track };

const partsOf = (type: string) =>
  screen.container.queryAll((element) => element.type === type).map(({ props }) => props);
const shapeOf = (id: string) => partsOf('ShapeSource').find((source) => source.id === id)?.shape;
const colouredBy = () =>
  partsOf('LineLayer')
    .filter(({ style }) => Array.isArray(style.lineColor) && style.lineOpacity === 1)
    .map(({ style }) => style.lineColor[1][1]);

async function show(shown: Parameters<typeof RideView>[0]['ride']) {
  await renderSignedIn(<RideView ride={shown} caption={null} />, { units: 'kn' });
  await screen.findByLabelText('Map of the track');
}

beforeEach(() => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
});

test("acceptance 4: on the phone's map, pump frequency recolours the track and brings its legend", async () => {
  await show(ride);
  expect(colouredBy()).toEqual(['speedMs']);
  expect(screen.getByLabelText(/^Speed: from .* kn to .* kn$/)).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('radio', { name: 'Pump frequency' }));
  expect(colouredBy()).toEqual(['pumpHz']);
  expect(screen.getByLabelText(/^Pump frequency: from \d+ \/min/)).toBeOnTheScreen();
});

test("tapping a run moves the phone's map to it, with a dot for each pump", async () => {
  await show(ride);
  const [whole] = partsOf('Camera');
  expect(shapeOf('pumps').coordinates).toEqual([]);

  await fireEvent.press(screen.getByRole('button', { name: /^Run 1,/ }));
  expect(partsOf('Camera')[0].bounds).not.toEqual(whole.bounds);
  expect(shapeOf('pumps').coordinates).toHaveLength(Number(analysis.runs[0].pumpCount));
});

test('what a ride leaves out has no place on the screen', async () => {
  const { avgHr: _avgHr, maxHr: _maxHr, powerW: _powerW, ...stats } = analysis;
  await show({ ...ride, stats, track: { ...track, hr: undefined } });

  expect(screen.getByText('Average speed')).toBeOnTheScreen();
  expect(screen.queryAllByText(/heart|bpm|power/i)).toEqual([]);
  expect(screen.queryAllByLabelText(/^Exclude/)).toEqual([]);
});
