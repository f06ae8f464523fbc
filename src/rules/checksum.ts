// FNV-1a. Each step can be undone, so changing one number or letter always changes the sum. It finds accidents only.
export const NO_SUM = 0x811c9dc5;

export const withNumber = (sum: number, value: number): number => Math.imul(sum ^ value, 0x01000193);

export function withText(sum: number, text: string): number {
  for (let at = 0; at < text.length; at++) sum = Math.imul(sum ^ text.charCodeAt(at), 0x01000193);
  return sum;
}
