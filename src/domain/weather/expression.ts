export const EXPRESSIONS = ['happy', 'excited', 'curious', 'sad', 'worried', 'sleepy'] as const;

/** The mascot's facial expression. */
export type Expression = (typeof EXPRESSIONS)[number];
