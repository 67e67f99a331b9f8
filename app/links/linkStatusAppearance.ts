/** The icon, colour and button of each status, on Paste link and on Plot detail. */
export const LINK_STATUS_APPEARANCE = {
  resolving: { icon: 'map-search-outline', tone: 'primary', actionKey: null },
  offline: { icon: 'cloud-clock-outline', tone: 'primary', actionKey: null },
  failed: { icon: 'cloud-alert-outline', tone: 'warning', actionKey: 'actions.retry' },
  needsConsent: { icon: 'shield-link-variant-outline', tone: 'primary', actionKey: 'links.follow' },
  unresolvable: { icon: 'map-marker-question-outline', tone: 'warning', actionKey: null },
} as const;
