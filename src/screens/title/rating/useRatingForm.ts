import {useState} from 'react';
import {useEnqueueWrite} from '@/hooks/store/useWriteQueue';
import type {Rating, TitleDetails} from '@/services/api/generated/api';
import {playErrorHaptic, playSuccessHaptic} from '@/utils/haptics';
import {toTitleSummary} from '@/utils/toTitleSummary';
import {getReviewLength, MAX_REVIEW_LENGTH} from './reviewLength';

interface FormState {
  /** 0 until the user chooses. */
  stars: number;
  review: string;
  hasSubmitted: boolean;
  /** The action that waits for the user's confirmation. */
  pendingAction: 'discard' | 'delete' | null;
}

export interface RatingForm extends FormState {
  hasSavedRating: boolean;
  hasUnsavedReview: boolean;
  updateForm(changes: Partial<FormState>): void;
  saveRating(): void;
  deleteRating(): void;
  closeForm(): void;
}

export function useRatingForm(
  title: TitleDetails,
  onClose: () => void,
): RatingForm {
  const enqueueWrite = useEnqueueWrite();
  // Only the edits are state, so that a refetch updates the untouched fields and keeps the others.
  const [edits, setEdits] = useState<Partial<FormState>>({});
  const savedRating = title.viewer.rating;
  const savedReview = savedRating?.review ?? '';
  const state: FormState = {
    stars: savedRating?.stars ?? 0,
    review: savedReview,
    hasSubmitted: false,
    pendingAction: null,
    ...edits,
  };

  function updateForm(changes: Partial<FormState>): void {
    setEdits(previousEdits => ({...previousEdits, ...changes}));
  }

  function closeForm(): void {
    setEdits({});
    onClose();
  }

  function writeRating(rating: Pick<Rating, 'stars' | 'review'> | null): void {
    enqueueWrite({type: 'rating', title: toTitleSummary(title), rating});
    playSuccessHaptic();
    closeForm();
  }

  function saveRating(): void {
    const {stars, review} = state;
    if (stars === 0 || getReviewLength(review) > MAX_REVIEW_LENGTH) {
      playErrorHaptic();
      updateForm({hasSubmitted: true});
    } else {
      writeRating({stars, review: review.trim() || null});
    }
  }

  return {
    ...state,
    hasSavedRating: savedRating !== null,
    hasUnsavedReview: state.review.trim() !== savedReview,
    updateForm,
    saveRating,
    deleteRating: () => writeRating(null),
    closeForm,
  };
}
