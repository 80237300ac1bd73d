/** The other running copies of the app that share its storage. */
export interface Tabs {
  /** Runs `work` while no other tab does. */
  exclusively(work: () => Promise<void>): Promise<void>;
  announceChange(): void;
  onChange(listener: () => void): () => void;
}

/** A phone runs one copy of the app. */
export const joinTabs = (_topic: string): Tabs => ({
  exclusively: (work) => work(),
  announceChange() {},
  onChange: () => () => {},
});
