import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { SheetHost } from '@/components/organisms/Sheet/SheetHost';
import { layout } from '@/lib/theme';
import { useLockAfterAbsence, useSwitcherCover } from '@/src/hooks/pin';
import { Unlock } from '@/src/screen/setup/Unlock';
import { useLock } from '@/src/store/lock';
import { outOfReach } from './Scene';

const hidden: ViewStyle = { ...outOfReach, opacity: 0, pointerEvents: 'none' };

/** Covers the screens rather than unmounting them, so a half-filled form outlasts the lock. */
export function LockCover({ children }: { children: ReactNode }) {
  const locked = useLock((state) => state.locked);
  const [entered, setEntered] = useState(!locked);
  if (!locked && !entered) setEntered(true);
  useLockAfterAbsence();
  useSwitcherCover();
  return (
    <View style={layout.fill}>
      <View aria-hidden={locked} collapsable={false} style={[layout.fill, locked && hidden]}>
        {entered && children}
      </View>
      {locked && (
        <View style={StyleSheet.absoluteFill}>
          <SheetHost>
            <Unlock />
          </SheetHost>
        </View>
      )}
    </View>
  );
}
