import * as drawings from './drawings';

/** On the phone, Skia is part of the app. */
export const loadDrawings = async () => drawings;
