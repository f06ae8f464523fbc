const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  price: 99_999_999_99,
  total: 9_999_999_999_99,
  quantity: 999_999_999,
  lines: 2000,
  codes: 50,
  familyMembers: 400,
  instalments: 60,
  termDays: 999,
  name: 80,
  note: 500,
  currency: 5,
  statementRows: 5000,
  csvRows: 50_000,
  csvRowsWithBlanks: 100_000,
  /** In characters. */
  csvRowLength: 100_000,
  csvBytes: 20 * MEGABYTE,
  /** A workbook's cells, unzipped. */
  workbookBytes: 30 * MEGABYTE,
  backupBytes: 4096 * MEGABYTE,
  /** One product, party or record of a backup, however it is indented. */
  backupItemBytes: 4 * MEGABYTE,
  backupDepth: 8,
  folderBackups: 7,
  safetyCopies: 8,
  /** What a safety copy must leave free on the phone. */
  spareBytes: 100 * MEGABYTE,
} as const;
