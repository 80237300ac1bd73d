// All that draws with Skia, behind one import. With two, the bundler moves Skia into the script of the first screen.
export { SkiaPlot } from '../chart/skia-plot';
export { drawPicture } from '../features/session-detail/picture/draw-picture';
