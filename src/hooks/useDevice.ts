import { newId } from '@/apis/platform/crypto';
import { canSaveToFolder, pickFile, saveToFolder, shareFile } from '@/apis/platform/files';
import { tick } from '@/apis/platform/haptics';
import { sharePdf } from '@/apis/platform/print';
import { shareText } from '@/apis/platform/share';

const device = { newId, tick, sharePdf, shareText, shareFile, pickFile, canSaveToFolder, saveToFolder };

/** What screens may ask of the phone. */
export const useDevice = () => device;
