import type {MatchQuestion} from '@/services/api/generated/api';

export interface PromptParts {
  heading: string;
  /** The famous line or the synopsis that the heading asks about. */
  clue: string | null;
}

/** A synopsis arrives in `prompt`, after its first line. */
export function splitPrompt({
  prompt,
  quote,
}: Pick<MatchQuestion, 'prompt' | 'quote'>): PromptParts {
  const [heading = prompt, ...synopsisLines] = prompt.split('\n');
  return {
    heading,
    clue: quote === null ? synopsisLines.join(' ') || null : `“${quote}”`,
  };
}
