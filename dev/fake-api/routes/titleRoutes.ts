import type {
  Rating,
  Reward,
  Season,
  TitleDetails,
} from '@/services/api/generated/api';
import {createReward} from '../factories/accountFactories';
import {createSeason, createTitleDetails} from '../factories/titleFactories';
import type {FakeRoutes} from '../FakeRoutes';

/** An id that is not in `initialTitles` gets the factory's default title. */
export function createTitleRoutes(
  initialTitles: TitleDetails[] = [],
): FakeRoutes {
  const titles = new Map(initialTitles.map(title => [title.id, title]));

  function getTitle(id = ''): TitleDetails {
    return titles.get(id) ?? createTitleDetails({id});
  }

  function setRating(title: TitleDetails, rating: Rating | null): void {
    const {viewer, ratingAggregate} = title;
    const previousStars = viewer.rating?.stars ?? 0;
    const stars = rating?.stars ?? 0;
    titles.set(title.id, {
      ...title,
      viewer: {...viewer, rating, watched: viewer.watched || rating !== null},
      ratingAggregate: {
        count:
          ratingAggregate.count - Math.sign(previousStars) + Math.sign(stars),
        sum: ratingAggregate.sum - previousStars + stars,
      },
    });
  }

  return {
    'GET /titles/:id': ({params}): TitleDetails => getTitle(params.id),
    'GET /titles/:id/seasons/:seasonNumber': ({params}): Season =>
      createSeason(Number(params.seasonNumber)),
    'PUT /interactions/:titleId': ({params, body}): Reward => {
      const title = getTitle(params.titleId);
      const {viewer} = title;
      const {favorite = viewer.favorite, watched = viewer.watched} = body;
      titles.set(title.id, {...title, viewer: {...viewer, favorite, watched}});
      return createReward();
    },
    'POST /ratings': ({body: {titleId, stars, review, updatedAt}}): Reward => {
      setRating(getTitle(titleId), {stars, review, updatedAt});
      return createReward();
    },
    'DELETE /ratings/:titleId': ({params}) =>
      setRating(getTitle(params.titleId), null),
    'PUT /resume': () => undefined,
  };
}
