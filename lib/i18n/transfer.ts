const en = {};

const tr: typeof en = {};

export const transfer = { en, tr };
