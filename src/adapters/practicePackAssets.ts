import en from '@/assets/practice-pack/en.pack';
import es from '@/assets/practice-pack/es.pack';
import pt from '@/assets/practice-pack/pt.pack';
import type {Locale} from '@/services/api/generated/api';

/** The files contain JSON. With a `.json` extension, Metro would compile them into the bytecode. */
export const PRACTICE_PACK_ASSETS: Record<Locale, number> = {pt, en, es};
