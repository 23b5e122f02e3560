import {getInitials} from './getInitials';

it.each([
  ['Kleber Mendonça Filho', 'KF'],
  ['pipoca.doce', 'PD'],
  ['dorameira', 'DO'],
  ['🍿 ana', '🍿A'],
  ['', ''],
])('abbreviates %j as %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
