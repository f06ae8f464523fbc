/** Gathers what a file's cells show about which of two ways they are written, such as 1.250 or 01/02/2026. */
export function witness<Way>(ways: readonly [Way, Way], valueOf: (cell: string, way: Way) => unknown) {
  const only: [string[], string[]] = [[], []];
  const seen = new Set(['']);
  let both: string | undefined;

  function see(cell: string) {
    if (seen.has(cell)) return;
    seen.add(cell);
    const [first, second] = ways.map((way) => valueOf(cell, way));
    if (first === second) return;
    if (first !== null && second !== null) both ??= cell;
    else only[second === null ? 0 : 1].push(cell);
  }

  /** The likelier way and, where the cells cannot tell, a cell to ask the owner about. */
  function verdict(): { way: Way; doubt?: string } {
    const [firsts, seconds] = [only[0].length, only[1].length];
    const unanimous = (firsts === 0) !== (seconds === 0);
    const doubt = unanimous ? undefined : (both ?? (firsts === seconds ? only[1][0] : undefined));
    return { way: ways[seconds > firsts ? 1 : 0], doubt };
  }

  return { see, verdict };
}
