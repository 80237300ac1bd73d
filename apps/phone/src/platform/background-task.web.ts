/** A closed tab runs nothing. */
export const defineBackgroundTask = (_name: string, _work: () => Promise<void>) => () => {};
