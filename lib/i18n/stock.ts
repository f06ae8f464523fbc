const en = {};

const tr: typeof en = {};

export const stock = { en, tr };
