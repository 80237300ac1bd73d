export { SkiaPlot as Plot } from './skia-plot';
