import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDependencies } from '@/context/DependenciesContext';
import { useShowSnackbar } from '@/context/SnackbarContext';
import type { Clipboard } from '@/core/dependencies/system';

interface ClipboardText {
  clipboardText: string;
  /** Reads the clipboard again, and reports an empty one in the snackbar. */
  readClipboard: () => void;
  clearClipboardText: () => void;
}

/** A copy of the clipboard that stays in memory, because the clipboard can hold a password. */
export function useClipboardText(shouldReadOnMount: boolean): ClipboardText {
  const { t } = useTranslation();
  const { clipboard } = useDependencies();
  const showSnackbar = useShowSnackbar();
  const [clipboardText, setClipboardText] = useState('');

  useEffect(() => {
    if (shouldReadOnMount) void readTextOrEmpty(clipboard).then(setClipboardText);
  }, [clipboard, shouldReadOnMount]);

  function readClipboard(): void {
    // The keyboard would cover the preview or the snackbar.
    Keyboard.dismiss();
    void readTextOrEmpty(clipboard).then((text) => {
      setClipboardText(text);
      showSnackbar(text === '' ? t('pasteLink.emptyClipboard') : null);
    });
  }

  return { clipboardText, readClipboard, clearClipboardText: () => setClipboardText('') };
}

function readTextOrEmpty(clipboard: Clipboard): Promise<string> {
  return clipboard.readText().then(
    (text) => text.trim(),
    () => '',
  );
}
