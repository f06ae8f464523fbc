export const DOUBLE_TAP_MS = 400;
/** How far a thumb strays between the two touches. The middles of two neighbouring controls are further apart. */
export const DOUBLE_TAP_REACH = 30;

export interface Lift {
  x: number;
  y: number;
  at: number;
}

/** Whether a finger lifted so soon after the last time, and so near, that the two make a double tap. */
export const repeats = (lift: Lift, last: Lift): boolean =>
  Math.abs(lift.at - last.at) < DOUBLE_TAP_MS &&
  Math.hypot(lift.x - last.x, lift.y - last.y) <= DOUBLE_TAP_REACH;
