import type {Locale} from '../../../i18n/locale.js';

interface TriviaTemplates {
  filmingLocations(locations: string): string;
  setting(locations: string): string;
  budget(amount: string): string;
  revenue(amount: string): string;
  budgetAndRevenue(budget: string, revenue: string): string;
  sourceMaterial(name: string): string;
  authoredSourceMaterial(name: string, authors: string): string;
}

/** Locations follow a colon, because their articles ("no Japão", "in the Alps") are unknown. */
export const TRIVIA_TEMPLATES: Record<Locale, TriviaTemplates> = {
  pt: {
    filmingLocations: locations =>
      `Onde aconteceram as filmagens: ${locations}.`,
    setting: locations => `Onde a história se passa: ${locations}.`,
    budget: amount => `A produção custou ${amount}.`,
    revenue: amount => `A bilheteria mundial chegou a ${amount}.`,
    budgetAndRevenue: (budget, revenue) =>
      `A produção custou ${budget} e arrecadou ${revenue} no mundo todo.`,
    sourceMaterial: name => `A história é baseada em “${name}”.`,
    authoredSourceMaterial: (name, authors) =>
      `A história é baseada em “${name}”, de ${authors}.`,
  },
  en: {
    filmingLocations: locations => `Where it was filmed: ${locations}.`,
    setting: locations => `Where the story is set: ${locations}.`,
    budget: amount => `It cost ${amount} to make.`,
    revenue: amount => `It grossed ${amount} worldwide.`,
    budgetAndRevenue: (budget, revenue) =>
      `It cost ${budget} to make and grossed ${revenue} worldwide.`,
    sourceMaterial: name => `The story is based on “${name}”.`,
    authoredSourceMaterial: (name, authors) =>
      `The story is based on “${name}” by ${authors}.`,
  },
  es: {
    filmingLocations: locations => `Dónde se filmó: ${locations}.`,
    setting: locations => `Dónde transcurre la historia: ${locations}.`,
    budget: amount => `La producción costó ${amount}.`,
    revenue: amount => `La taquilla mundial llegó a ${amount}.`,
    budgetAndRevenue: (budget, revenue) =>
      `La producción costó ${budget} y recaudó ${revenue} en todo el mundo.`,
    sourceMaterial: name => `La historia está basada en “${name}”.`,
    authoredSourceMaterial: (name, authors) =>
      `La historia está basada en “${name}”, de ${authors}.`,
  },
};
