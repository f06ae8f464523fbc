import { useState } from 'react';
import { newId } from '@/apis/platform/crypto';
import { canSaveToFolder, pickFile, saveToFolder, shareFile } from '@/apis/platform/files';
import { tick } from '@/apis/platform/haptics';

const device = { newId, tick, shareFile, pickFile, canSaveToFolder, saveToFolder };

/** What screens may ask of the phone. */
export const useDevice = () => device;

/** The id of what a form will save, so that saving twice saves once. */
export const useNewId = (): string => useState(() => newId())[0];
