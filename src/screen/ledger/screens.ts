import type { Screens } from '@/src/types/routes';
import { PartyEditor } from './form/PartyEditor';
import { LedgerScreen } from './LedgerScreen';
import { PartyPage } from './PartyPage';

export const ledgerScreens = { Ledger: LedgerScreen, PartyEditor, PartyPage } satisfies Screens;
