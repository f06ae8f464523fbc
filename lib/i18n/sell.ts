const en = {};

const tr: typeof en = {};

export const sell = { en, tr };
