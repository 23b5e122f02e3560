import type {TitleDetails} from '@/services/api/generated/api';

export interface TitleProps {
  title: TitleDetails;
}

export interface RatableTitleProps extends TitleProps {
  /** Opens the rating sheet. */
  onRate(): void;
}

export interface TitleSectionProps extends RatableTitleProps {
  /** False while the section is mounted ahead of the viewport but has not been scrolled to. */
  isReached: boolean;
}
