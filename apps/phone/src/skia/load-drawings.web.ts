/**
 * Skia's modules can be imported only once its WebAssembly is running. The file is fetched here, because Skia's own
 * loader answers a lost connection with an uncaught error and never tries again.
 */
async function startSkia(): Promise<void> {
  const [{ LoadSkiaWeb }, response] = await Promise.all([
    import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb'),
    fetch(`${process.env.EXPO_BASE_URL}/canvaskit.wasm`),
  ]);
  if (!response.ok) throw new Error(`The server answered ${response.status} for canvaskit.wasm.`);
  const address = URL.createObjectURL(await response.blob());
  await LoadSkiaWeb({ locateFile: () => address }).finally(() => URL.revokeObjectURL(address));
}

export async function loadDrawings() {
  if (!('CanvasKit' in globalThis)) await startSkia();
  return import('./drawings');
}
