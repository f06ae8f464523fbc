const en = {};

const tr: typeof en = {};

export const reports = { en, tr };
