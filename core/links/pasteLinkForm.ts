import { dequal } from 'dequal';
import { z } from 'zod';

import { type Coordinates, coordinatesSchema } from '@/core/geo/coordinates';
import { type ListingDetails, parseListingMessage } from '@/core/listings/parseListingMessage';
import { getPinChanges, type Plot, type PlotChanges, plotSchema } from '@/core/plots/plot';
import { currencySchema, type Language } from '@/core/settings/settings';

import { getLinkFields, type LinkState } from './linkState';
import { type LinkMessage, parseLinkMessage } from './parseLinkMessage';

const EMPTY_LISTING: ListingDetails = { areaSqM: null, price: null, currency: null };

const listingSelectionSchema = z.object({
  /** The offered values that the other fields apply to. */
  listing: plotSchema
    .pick({ areaSqM: true, price: true })
    .extend({ currency: currencySchema.nullable() }),
  isAreaSelected: z.boolean(),
  isPriceSelected: z.boolean(),
  currency: currencySchema,
});

export const pasteLinkValuesSchema = z.object({
  text: z.string(),
  /** Null until the user changes a checkbox or the currency. */
  selection: listingSelectionSchema.nullable(),
  /** The manual pin for a `text` that has no location. */
  pin: coordinatesSchema.nullable(),
});

export type ListingSelection = z.infer<typeof listingSelectionSchema>;
export type PasteLinkValues = z.infer<typeof pasteLinkValuesSchema>;
export type DraftFields = PlotChanges & Pick<Plot, 'currency'>;

export interface PastedMessage extends LinkMessage {
  listing: ListingDetails;
}

interface DraftInput {
  text: string;
  sourceUrl: string | null;
  link: LinkState;
  selection: ListingSelection;
  pin: Coordinates | null;
}

export function parsePastedMessage(text: string, language: Language): PastedMessage {
  const linkMessage = parseLinkMessage(text);
  // With several map links, an area or a price can belong to any of them.
  const listing =
    linkMessage.mapLinkCount > 1 ? EMPTY_LISTING : parseListingMessage(text, language);
  return { ...linkMessage, listing };
}

/** False when the edit clears the text or changes its link or coordinates. */
export function isSamePlace(text: string, editedText: string): boolean {
  return editedText.trim() !== '' && dequal(parseLinkMessage(text), parseLinkMessage(editedText));
}

/** Returns `userSelection` if it was made for `listing`, and otherwise the default selection. */
export function getListingSelection(
  listing: ListingDetails,
  userSelection: ListingSelection | null,
  defaultCurrency: string,
): ListingSelection {
  if (userSelection && dequal(userSelection.listing, listing)) return userSelection;
  return {
    listing,
    isAreaSelected: true,
    isPriceSelected: listing.currency !== null,
    currency: listing.currency ?? defaultCurrency,
  };
}

export function getDraftFields({ text, sourceUrl, link, selection, pin }: DraftInput): DraftFields {
  const linkFields = getLinkFields(link);
  const message = text.trim();
  // `sourceUrl` can have a scheme that `message` lacks.
  const isBareMapLink = link.kind !== 'unparseable' && sourceUrl?.endsWith(message);

  return {
    ...linkFields,
    ...(sourceUrl === null && { linkStatus: null }),
    ...(pin && getPinChanges(pin)),
    name: linkFields.placeLabel ?? null,
    sourceLink: sourceUrl,
    areaSqM: selection.isAreaSelected ? selection.listing.areaSqM : null,
    price: selection.isPriceSelected ? selection.listing.price : null,
    currency: selection.currency,
    notes: isBareMapLink ? null : message,
  };
}
