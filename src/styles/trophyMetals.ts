import type {TrophyTier} from '@/services/api/generated/api';

export interface TrophyMetal {
  highlight: string;
  shade: string;
  icon: string;
}

export const trophyMetals: Record<TrophyTier, TrophyMetal> = {
  bronze: {highlight: '#F6BE8E', shade: '#A0551F', icon: '#552706'},
  silver: {highlight: '#F8FAFF', shade: '#878FA5', icon: '#333A4D'},
  gold: {highlight: '#FFEBA0', shade: '#D98A06', icon: '#573300'},
  diamond: {highlight: '#DDF7FF', shade: '#7787FF', icon: '#1B2470'},
};
