import type {ErrorDefinition} from '../../http/apiError.js';
import type {LocalizedText} from '../../i18n/locale.js';
import type {HistoryAmbiguity, HistoryFile} from './schemas.js';

export const HISTORY_TOO_LARGE: ErrorDefinition = {
  status: 413,
  code: 'history_too_large',
  message: {
    pt: 'Os arquivos passam de 10 MB. Importe um CSV de cada vez ou divida o arquivo.',
    en: 'The files are larger than 10 MB. Import one CSV at a time, or split the file.',
    es: 'Los archivos superan los 10 MB. Importa un CSV a la vez o divide el archivo.',
  },
};

export const TOO_MANY_ROWS: ErrorDefinition = {
  status: 413,
  code: 'too_many_rows',
  message: {
    pt: 'Os arquivos passam de 20.000 linhas. Importe um CSV de cada vez ou divida o arquivo.',
    en: 'The files have more than 20,000 rows. Import one CSV at a time, or split the file.',
    es: 'Los archivos superan las 20.000 filas. Importa un CSV a la vez o divide el archivo.',
  },
};

export const EMPTY_HISTORY: ErrorDefinition = {
  status: 400,
  code: 'empty_history',
  message: {
    pt: 'Não há nenhum título nos arquivos escolhidos.',
    en: 'There are no titles in the files you chose.',
    es: 'No hay ningún título en los archivos elegidos.',
  },
};

export function describeUnknownFormat(path: string): ErrorDefinition {
  return {
    status: 400,
    code: 'unknown_history_format',
    message: {
      pt: `Não achamos em “${path}” as colunas Name e Year (Letterboxd) nem Const (IMDb). Use o arquivo original ou salve como CSV UTF-8.`,
      en: `We found neither the Name and Year columns (Letterboxd) nor Const (IMDb) in “${path}”. Use the original file, or save it as CSV UTF-8.`,
      es: `No encontramos en “${path}” las columnas Name y Year (Letterboxd) ni Const (IMDb). Usa el archivo original o guárdalo como CSV UTF-8.`,
    },
  };
}

export function describeMalformedCsv(
  path: string,
  rowNumber: number,
): ErrorDefinition {
  return {
    status: 400,
    code: 'malformed_csv',
    message: {
      pt: `Há aspas sem par em “${path}”, na linha ${rowNumber} da tabela. Corrija ou exporte de novo.`,
      en: `“${path}” has an unmatched quotation mark in row ${rowNumber} of the table. Fix it or export again.`,
      es: `Hay comillas sin cerrar en “${path}”, en la fila ${rowNumber} de la tabla. Corrígelas o exporta de nuevo.`,
    },
  };
}

type MissingField = HistoryAmbiguity['missingField'];

/** The file can be read only after the user supplies `missingField`. */
export class AmbiguousFileError extends Error {
  constructor(
    readonly file: HistoryFile,
    readonly missingField: MissingField,
  ) {
    super(`${missingField} cannot be inferred for ${file.path}`);
  }
}

export function describeAmbiguity({
  file: {path},
  missingField,
}: AmbiguousFileError): LocalizedText {
  return {
    list: {
      pt: `Nem o nome nem as colunas de “${path}” dizem de qual lista são os títulos.`,
      en: `Neither the name nor the columns of “${path}” say which list its titles belong to.`,
      es: `Ni el nombre ni las columnas de “${path}” dicen de qué lista son los títulos.`,
    },
    dateOrder: {
      pt: `As datas de “${path}” podem começar pelo dia ou pelo mês.`,
      en: `The dates in “${path}” could start with the day or with the month.`,
      es: `Las fechas de “${path}” pueden empezar por el día o por el mes.`,
    },
  }[missingField];
}
