import type {LocalizedText} from '../i18n/locale.js';

export interface ErrorDefinition {
  status: number;
  /** Stable: clients branch on it. */
  code: string;
  /** Shown to the user. */
  message: LocalizedText;
}

export class ApiError extends Error {
  /** @param detail A technical description that names the rejected parameter and its value. */
  constructor(
    readonly definition: ErrorDefinition,
    readonly detail?: string,
  ) {
    super(detail ?? definition.code);
  }
}
