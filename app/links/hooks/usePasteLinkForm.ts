import { useMemo, useState } from 'react';

import { useStackNavigation } from '@/app/navigation/routes';
import { useServices } from '@/context/ServicesContext';
import { useSettings } from '@/context/SettingsContext';
import type { UnfinishedForm } from '@/core/forms/unfinishedForm';
import type { Coordinates } from '@/core/geo/coordinates';
import { MAX_LINK_TEXT_LENGTH } from '@/core/links/maxLinkTextLength';
import {
  getDraftFields,
  getListingSelection,
  isSamePlace,
  type ListingSelection,
  parsePastedMessage,
  type PastedMessage,
  type PasteLinkValues,
  pasteLinkValuesSchema,
} from '@/core/links/pasteLinkForm';
import { type FormState, useDiaryForm } from '@/hooks/forms/useDiaryForm';

import { useClipboardText } from './useClipboardText';
import { type LinkPreview, useLinkPreview } from './useLinkPreview';

/** Every prefix of a typed short link is itself a short link. A pasted one is requested at once. */
const TYPING_DEBOUNCE_MS = 1500;
const MIN_PASTE_LENGTH = 10;

export interface PasteLinkForm extends FormState, LinkPreview {
  text: string;
  isEmpty: boolean;
  isTooLong: boolean;
  message: PastedMessage;
  selection: ListingSelection;
  pin: Coordinates | null;
  setText: (text: string) => void;
  setSelection: (selection: ListingSelection) => void;
  setPin: (pin: Coordinates) => void;
  readClipboard: () => void;
  saveDraft: () => void;
}

export function usePasteLinkForm(restoredForm: UnfinishedForm | undefined): PasteLinkForm {
  const navigation = useStackNavigation();
  const { linkService } = useServices();
  const { currency, language } = useSettings();
  const { values, setValues, saveForm, ...formState } = useDiaryForm<PasteLinkValues>({
    target: { screen: 'PasteLink', plotId: null, visitId: null },
    schema: pasteLinkValuesSchema,
    initialValues: { text: '', selection: null, pin: null },
    isChanged: ({ text }) => text.trim() !== '',
    restoredForm,
  });
  const { clipboardText, readClipboard, clearClipboardText } = useClipboardText(!restoredForm);
  const [isTyping, setIsTyping] = useState(false);

  // The clipboard text enters the stored `values` only with the user's first change.
  const text = values.text || clipboardText;
  const { pin } = values;
  const isTooLong = text.length > MAX_LINK_TEXT_LENGTH;
  const message = useMemo(
    () => parsePastedMessage(isTooLong ? '' : text, language),
    [isTooLong, language, text],
  );
  const { link, requestLink } = useLinkPreview(message.result, isTyping ? TYPING_DEBOUNCE_MS : 0);
  const selection = getListingSelection(message.listing, values.selection, currency);

  function setText(nextText: string): void {
    setIsTyping(nextText !== '' && Math.abs(nextText.length - text.length) < MIN_PASTE_LENGTH);
    clearClipboardText();
    setValues({ text: nextText, pin: pin && isSamePlace(text, nextText) ? pin : null });
  }

  function saveDraft(): void {
    const fields = getDraftFields({ text, sourceUrl: message.sourceUrl, link, selection, pin });
    saveForm(async ({ id }) => {
      const plotId = await linkService.saveDraft(id, fields);
      navigation.replace('PlotDetail', { plotId });
    });
  }

  return {
    ...formState,
    text,
    isEmpty: text.trim() === '',
    isTooLong,
    message,
    link,
    selection,
    pin,
    setText,
    setSelection: (nextSelection) => setValues({ text, selection: nextSelection }),
    setPin: (nextPin) => setValues({ text, pin: nextPin }),
    readClipboard,
    requestLink,
    saveDraft,
  };
}
