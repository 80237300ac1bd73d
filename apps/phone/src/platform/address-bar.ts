/** The browser's address bar. A phone has none, and takes sign-in links by pasting. */
export const addressBar = {
  fragment: (): string => '',
  dropFragment(): void {},
  onFragment:
    (_listener: () => void): (() => void) =>
    () => {},
  showHome(): void {},
};
