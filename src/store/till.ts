// What the Sell tab has open. It is kept here so that a tile, a scan or another screen can open it.
import { create } from 'zustand';
import type { RepeatPrices } from '@/src/rules/saleCarts';
import type { Cart, LooseLine } from '@/src/types/drafts';

export type PaymentPart = 'discount' | 'tendered' | 'cardPart' | 'paidNow';

export type TillSheet =
  | { is: 'customer' | 'name' | 'split' | 'due' | 'day' | 'parked' | 'colours' }
  | { is: 'part'; part: PaymentPart }
  | { is: 'family'; id: string; name: string }
  | { is: 'prices'; carts: Record<RepeatPrices, Cart> };

export interface LineQuestion {
  id: number;
  line: LooseLine;
  /** The quantity starts blank, since the owner has yet to say it. */
  blank: boolean;
}

interface TillState {
  /** The cart whose lines are on show. Held by id, so they fold away when it is sold or parked. */
  unfolded: string | null;
  sheet: TillSheet | null;
  /** Asked one after another, so that no scan is lost. */
  questions: LineQuestion[];
  /** While it is on, a tap on a tile pins it. */
  arranging: boolean;
}

export const useTill = create<TillState>(() => ({
  unfolded: null,
  sheet: null,
  questions: [],
  arranging: false,
}));

const { setState } = useTill;
let asked = 0;

export const showSheet = (sheet: TillSheet) => setState({ sheet });
export const closeSheet = () => setState({ sheet: null });
export const foldCart = () => setState({ unfolded: null });
export const resetTill = () => setState(useTill.getInitialState());

export function askAboutLine(line: LooseLine, { blank = false } = {}): void {
  asked += 1;
  setState(({ questions }) => ({ questions: [...questions, { id: asked, line, blank }] }));
}

/** False if it was closed already, so that a second press adds nothing. */
export function closeQuestion(id: number): boolean {
  const { questions } = useTill.getState();
  const left = questions.filter((question) => question.id !== id);
  setState({ questions: left });
  return left.length < questions.length;
}
