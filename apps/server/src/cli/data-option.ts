export const DATA_OPTION = [
  '--data <dir>',
  "the server's data folder (default: pumpfoil in your data directory)",
] as const;
