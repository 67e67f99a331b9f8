import type { PlotChanges } from '@/core/plots/plot';

import type { MapLinkResult } from './mapLinkResult';

/** A result that no further request can change. */
export type FinalLinkResult = Exclude<MapLinkResult, { kind: 'shortLink' }>;

/** Why a short link has no final result yet. */
export type ShortLinkStatus = 'needsConsent' | 'offline' | 'resolving' | 'failed';

export type LinkState =
  FinalLinkResult | { kind: 'shortLink'; url: string; status: ShortLinkStatus };

/** Returns the plot fields that record `link`. */
export function getLinkFields(link: LinkState): PlotChanges {
  switch (link.kind) {
    case 'location':
      return { lat: link.lat, lng: link.lng, placeLabel: link.label ?? null, linkStatus: null };
    case 'shortLink':
      return { linkStatus: link.status === 'needsConsent' ? 'needsConsent' : 'pending' };
    case 'unparseable':
      return { placeLabel: link.label ?? null, linkStatus: 'unresolvable' };
  }
}
