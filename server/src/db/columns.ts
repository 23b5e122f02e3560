import {customType} from 'drizzle-orm/pg-core';
import type {LocalizedText} from '../i18n/locale.js';

export const localizedText = customType<{
  data: LocalizedText;
  driverData: string;
}>({
  dataType: () => 'jsonb',
  toDriver: value => JSON.stringify(value),
});
