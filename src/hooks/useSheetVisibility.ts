import { useState } from 'react';
import { Keyboard } from 'react-native';

interface SheetVisibility {
  isSheetVisible: boolean;
  /** Dismisses the keyboard first. */
  openSheet: () => void;
  closeSheet: () => void;
}

/** Holds the state of a sheet on a screen that has a text field. */
export function useSheetVisibility(): SheetVisibility {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return { isSheetVisible, openSheet, closeSheet: () => setIsSheetVisible(false) };
}
