import type { Position } from '@pumpfoil/core/geo';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

/** Where the device is, or null without the rider's permission. Only with `ask` may the system prompt for that. */
export async function devicePosition({ ask }: { ask: boolean }): Promise<Position | null> {
  const { granted } = await (ask ? requestForegroundPermissionsAsync() : getForegroundPermissionsAsync());
  if (!granted) return null;
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
  return { lat: coords.latitude, lon: coords.longitude };
}
