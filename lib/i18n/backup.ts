const en = {};

const tr: typeof en = {};

export const backup = { en, tr };
