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

/** No Portuguese template puts "em" before a location, because its contraction depends on the location's gender. */
export const TRIVIA_TEMPLATES: Record<Locale, TriviaTemplates> = {
  pt: {
    filmingLocations: locations =>
      `As locações das filmagens incluem ${locations}.`,
    setting: locations => `A história tem como cenário ${locations}.`,
    budget: amount => `A produção custou ${amount}.`,
    revenue: amount => `A bilheteria mundial chegou a ${amount}.`,
    budgetAndRevenue: (budget, revenue) =>
      `A produção custou ${budget} e arrecadou ${revenue} no mundo todo.`,
    sourceMaterial: name => `A história é baseada em “${name}”.`,
    authoredSourceMaterial: (name, authors) =>
      `A história é baseada em “${name}”, de ${authors}.`,
  },
  en: {
    filmingLocations: locations => `Filming locations include ${locations}.`,
    setting: locations => `The story is set in ${locations}.`,
    budget: amount => `It cost ${amount} to make.`,
    revenue: amount => `It grossed ${amount} worldwide.`,
    budgetAndRevenue: (budget, revenue) =>
      `It cost ${budget} to make and grossed ${revenue} worldwide.`,
    sourceMaterial: name => `The story is based on “${name}”.`,
    authoredSourceMaterial: (name, authors) =>
      `The story is based on “${name}” by ${authors}.`,
  },
  es: {
    filmingLocations: locations =>
      `Las locaciones del rodaje incluyen ${locations}.`,
    setting: locations => `La historia transcurre en ${locations}.`,
    budget: amount => `La producción costó ${amount}.`,
    revenue: amount => `La taquilla mundial llegó a ${amount}.`,
    budgetAndRevenue: (budget, revenue) =>
      `La producción costó ${budget} y recaudó ${revenue} en todo el mundo.`,
    sourceMaterial: name => `La historia está basada en “${name}”.`,
    authoredSourceMaterial: (name, authors) =>
      `La historia está basada en “${name}”, de ${authors}.`,
  },
};
