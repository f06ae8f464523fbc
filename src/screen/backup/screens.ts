import type { Screens } from '@/src/types/routes';
import { BackupScreen } from './BackupScreen';

export const backupScreens = { Backup: BackupScreen } satisfies Screens;
