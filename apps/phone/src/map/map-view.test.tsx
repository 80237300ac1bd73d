import { setTelemetryEnabled } from '@rnmapbox/maps';
import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderSignedIn } from '../testing/render';
import { boundsAround } from './bounds.ts';
import { MapMarker } from './engine';
import { MapView } from './map-view';

const bounds = boundsAround([
  [8.5, 47.3],
  [8.6, 47.4],
]);
const findMap = () => screen.findByLabelText('Lake');
const partOf = (type: string) => screen.container.queryAll((element) => element.type === type)[0];

beforeEach(() => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
});
afterEach(() => jest.restoreAllMocks());

test('without tiles it draws on plain water, fitted, with telemetry off and one finger left to the screen', async () => {
  await renderSignedIn(<MapView embedded label="Lake" height={300} bounds={bounds} />);
  const { styleJSON, scrollEnabled, attributionEnabled } = (await findMap()).props;

  expect(JSON.parse(styleJSON).layers).toEqual([expect.objectContaining({ type: 'background' })]);
  expect(partOf('Camera').props.bounds).toEqual({ sw: [8.5, 47.3], ne: [8.6, 47.4] });
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(attributionEnabled).not.toBe(false);
  expect(scrollEnabled).toBe(false);
});

test('it carries markers, and reports taps and the viewport', async () => {
  const [onPress, onViewportChange] = [jest.fn(), jest.fn()];
  await renderSignedIn(
    <MapView label="Lake" height={300} bounds={bounds} onPress={onPress} onViewportChange={onViewportChange}>
      <MapMarker position={[8.55, 47.35]} anchor="bottom">
        <Text>Dock</Text>
      </MapMarker>
    </MapView>,
  );
  const map = await findMap();
  await fireEvent(map, 'press', { geometry: { coordinates: [8.51, 47.31] } });
  await fireEvent(map, 'mapIdle', { properties: { zoom: 12, bounds: { sw: [8, 47], ne: [9, 48] } } });

  expect(partOf('MarkerView').props).toMatchObject({ coordinate: [8.55, 47.35], anchor: { x: 0.5, y: 1 } });
  expect(onPress).toHaveBeenCalledWith([8.51, 47.31]);
  expect(onViewportChange).toHaveBeenCalledWith({ zoom: 12, bounds: { west: 8, south: 47, east: 9, north: 48 } });
});

test('a build without a Mapbox token says "Map unavailable"', async () => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = '';
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderSignedIn(<MapView label="Lake" height={300} bounds={bounds} />);
  expect(await screen.findByText('Map unavailable')).toBeOnTheScreen();
});
