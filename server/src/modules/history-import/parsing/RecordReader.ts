import {userTextSchema} from '../../../http/commonSchemas.js';
import {MAX_STARS} from '../../ratings/saveRating.js';
import type {WarningType} from '../schemas.js';
import type {DateParser} from './createDateParser.js';

const MAX_NAME_LENGTH = 300;
const MIN_YEAR = 1800;
const MAX_YEAR = 2200;

interface TableContext {
  columns: string[];
  parseDate: DateParser;
  /** Replaces an absent or invalid date. */
  importedAt: string;
}

/** Reads the cells of one record by column name, and collects a warning for each invalid value. */
export class RecordReader {
  readonly warnings: WarningType[] = [];

  constructor(
    private readonly record: string[],
    private readonly context: TableContext,
  ) {}

  readText(column: string): string | undefined {
    const cell = this.record[this.context.columns.indexOf(column)];
    return (cell && userTextSchema.parse(cell)) || undefined;
  }

  readName(column: string): string {
    return (this.readText(column) ?? '')
      .slice(0, MAX_NAME_LENGTH)
      .toWellFormed()
      .replace(/\s+/g, ' ');
  }

  readYear(column: string): number | undefined {
    const year = this.readNumber(column) ?? 0;
    return Number.isInteger(year) && year >= MIN_YEAR && year <= MAX_YEAR
      ? year
      : undefined;
  }

  /** Converts a rating out of `maxRating` to whole stars, rounding up. */
  readStars(column: string, maxRating = MAX_STARS): number | undefined {
    const rating = this.readNumber(column);
    if (rating === undefined) {
      return undefined;
    }
    if (rating > 0 && rating <= maxRating) {
      return Math.ceil((rating * MAX_STARS) / maxRating);
    }
    this.warnings.push('invalidRating');
    return undefined;
  }

  readOptionalTime(column: string): string | undefined {
    const text = this.readText(column);
    if (text === undefined) {
      return undefined;
    }
    const time = this.context.parseDate(text);
    if (!time) {
      this.warnings.push('invalidDate');
    }
    return time ?? this.context.importedAt;
  }

  readTime(column: string): string {
    return this.readOptionalTime(column) ?? this.context.importedAt;
  }

  private readNumber(column: string): number | undefined {
    const text = this.readText(column);
    return text ? Number(text.normalize('NFKC').replace(',', '.')) : undefined;
  }
}
