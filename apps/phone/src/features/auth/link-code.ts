/** The code in a sign-in link, or in any text that holds one. */
export const linkCodeIn = (text: string): string | undefined => /#link=([\w-]+)/.exec(text)?.[1];
