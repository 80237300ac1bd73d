/** Skia's modules can be imported only once its WebAssembly is running. */
export async function loadDrawings() {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: (file) => `${process.env.EXPO_BASE_URL}/${file}` });
  return import('./drawings');
}
