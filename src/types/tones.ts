/** The semantic colour of a status. */
export type Tone = 'success' | 'warning' | 'danger' | 'neutral';
