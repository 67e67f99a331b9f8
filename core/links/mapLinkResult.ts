export type MapLinkResult =
  | { kind: 'location'; lat: number; lng: number; label?: string }
  | { kind: 'shortLink'; url: string }
  | { kind: 'unparseable'; label?: string };
