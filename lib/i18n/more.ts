const en = {};

const tr: typeof en = {};

export const more = { en, tr };
