// Long work runs on the screen's thread, so it stops often to let the screen draw.

/** Awaited between slices, with the share of the work that is done. To cancel the work, it throws. */
export type Pace = (share: number) => Promise<void> | void;

export const UNPACED: Pace = () => undefined;

const SLICE = 100;

/** The pace of a stage that runs from one share of the whole work to another. */
export const stage =
  (pace: Pace, from: number, to: number): Pace =>
  (share) =>
    pace(from + share * (to - from));

export async function inSlices<Item>(items: readonly Item[], pace: Pace, visit: (item: Item) => void) {
  for (let done = 0; done < items.length; done += SLICE) {
    await pace(done / items.length);
    for (const item of items.slice(done, done + SLICE)) visit(item);
  }
}
