import type {SearchFilters} from './searchFilters';

export interface ResultsProps {
  query: string;
  filters: SearchFilters;
  onClearQuery(): void;
  onClearFilters(): void;
}
