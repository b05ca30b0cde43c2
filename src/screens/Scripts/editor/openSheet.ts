export type OpenSheet =
  | { name: 'actions' | 'target' | 'versions' }
  /** A null `partId` is the whole script. */
  | { name: 'rewrite'; partId: string | null; title: string }
  | { name: 'beat'; partId: string; title: string };
