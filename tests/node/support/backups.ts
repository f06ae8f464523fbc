export function fileOf(content, mostBytes = Infinity) {
  const bytes = Buffer.from(content);
  const read = async (offset, length) => bytes.subarray(offset, offset + Math.min(length, mostBytes));
  return { name: 'backup.json', size: bytes.length, read };
}

export async function backupOf(shop) {
  let text = '';
  await shop.exportBackup(async (piece) => void (text += piece));
  return text;
}

export const restore = async (keeper, content, mostBytes) =>
  (await keeper.prepareFile(fileOf(content, mostBytes))).confirm();

export const bringBack = async (keeper, number = null) => (await keeper.prepareCopy(number)).confirm();
