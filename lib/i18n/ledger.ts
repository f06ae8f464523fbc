const en = {};

const tr: typeof en = {};

export const ledger = { en, tr };
