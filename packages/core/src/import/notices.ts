/** What a rider should know about a file that was imported all the same. The app translates the codes. */
export const NOTICE_MESSAGES = {
  cut_off: 'The file is cut off or unfinished. Everything that could be read was kept.',
  bad_checksum: 'The file fails its checksum, so some values may be wrong.',
  points_skipped: 'Points without a readable time or position were left out.',
  split: 'The file spans more than a day, so it was split at its long pauses.',
};
export type ImportNotice = keyof typeof NOTICE_MESSAGES;
