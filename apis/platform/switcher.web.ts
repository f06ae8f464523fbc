/** A page cannot cover its own tab's picture. */
export async function coverInSwitcher(_covered: boolean, _holder: string): Promise<void> {}
