import {groupReleases} from './groupReleases';

function createReleases(...dates) {
  return dates.map((releaseDateBR, id) => ({id, releaseDateBR}));
}

it('starts a group for each date', () => {
  const groups = groupReleases(createReleases('2027-01-13', '2027-01-14'), 2);

  expect(groups).toMatchObject([
    {date: '2027-01-13', isFirstOfDay: true, titles: [{id: 0}]},
    {date: '2027-01-14', isFirstOfDay: true, titles: [{id: 1}]},
  ]);
});

it('continues a date in another group when its titles exceed columnCount', () => {
  const releases = createReleases('2027-01-14', '2027-01-14', '2027-01-14');

  expect(groupReleases(releases, 2)).toMatchObject([
    {isFirstOfDay: true, titles: [{id: 0}, {id: 1}]},
    {isFirstOfDay: false, titles: [{id: 2}]},
  ]);
});
