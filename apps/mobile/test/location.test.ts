import { expect, it } from 'vitest';
import { togglePart, withRecent } from '../src/features/findings/location';

it.each([
  ['', 'Subarea', 'Subarea'],
  ['Subarea', 'North', 'Subarea, north'],
  ['Subarea, north', 'Subarea', 'North'],
  ['Under the tub, ', 'Joist', 'Under the tub, joist'],
  ['Northwest corner', 'North', 'Northwest corner, north'],
])('a chip adds or takes away only its own word: "%s" and %s', (location, chip, expected) => {
  expect(togglePart(location, chip)).toBe(expected);
});

it.each([
  ['', 'Attic, east'],
  ['Garage, north', 'Attic, east'],
  ['Attic, east', ''],
  ['Behind the flue, east', 'Behind the flue, east, Attic'],
])('a recent location replaces another, but never typed text: "%s"', (location, expected) => {
  expect(withRecent(location, 'Attic, east', ['Attic, east', 'Garage, north'])).toBe(expected);
});
