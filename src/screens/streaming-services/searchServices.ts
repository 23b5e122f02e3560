import type {StreamingService} from '@/services/api/generated/api';

const ACCENTS_AND_SEPARATORS = /[\u0300-\u036f\s.'’-]/g;

function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\+/g, 'plus')
    .replace(ACCENTS_AND_SEPARATORS, '');
}

/** Ignores case, accents and spaces, and treats "+" as "plus". */
export function searchServices(
  services: StreamingService[],
  searchText: string,
): StreamingService[] {
  const searchTerm = normalizeName(searchText);
  return services.filter(({name}) => normalizeName(name).includes(searchTerm));
}
