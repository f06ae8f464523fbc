const en = {};

const tr: typeof en = {};

export const purchase = { en, tr };
