import type {QuestionTemplate} from '../questionTemplates.js';

/** An option's fact as text in one locale. Fields that the template does not use are empty. */
export interface FactText {
  titleKind: 'movie' | 'series' | 'drama';
  titleName: string;
  /** The name and year, which distinguish a remake from its original. */
  title: string;
  year: string;
  person: string;
  value: string;
  clue: string;
  isVoiceRole: boolean;
}

interface TemplateWording {
  formatPrompt(answer: FactText): string;
  formatExplanation(fact: FactText): string;
}

export interface Wording {
  templates: Record<QuestionTemplate, TemplateWording>;
  /** States a role without its title, for two roles of the same cast. */
  formatRole(fact: FactText): string;
  formatCorrection(answer: string): string;
}
