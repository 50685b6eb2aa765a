import { isInBangladesh } from '../bangladesh';

test.each([
  ['Teknaf', 20.864, 92.298],
  ["Saint Martin's", 20.627, 92.323],
  ['Kuakata', 21.816, 90.121],
  ['Bhomra', 22.667, 88.955],
  ['Benapole', 23.042, 88.896],
  ['Mujibnagar', 23.648, 88.593],
  ['Sona Masjid', 24.814, 88.143],
  ['Hili', 25.28, 89.01],
  ['Tetulia', 26.49, 88.345],
  ['Banglabandha', 26.63, 88.413],
  ['Burimari', 26.405, 88.93],
  ['Tamabil', 25.18, 92.034],
  ['Zakiganj', 24.878, 92.37],
  ['Akhaura', 23.868, 91.21],
  ['Parshuram', 23.213, 91.443],
  ['Sajek', 23.382, 92.294],
])('%s is inside', (_, lat, lng) => {
  expect(isInBangladesh({ lat, lng })).toBe(true);
});

test.each([
  ['Kolkata', 22.573, 88.364],
  ['Siliguri', 26.717, 88.428],
  ['Cooch Behar', 26.324, 89.451],
  ['Guwahati', 26.144, 91.736],
  ['Shillong', 25.579, 91.893],
  ['Aizawl', 23.727, 92.718],
  ['Sittwe', 20.146, 92.898],
  ['the open bay', 20.5, 90.5],
  ['a point that is not a number', NaN, NaN],
])('%s is outside', (_, lat, lng) => {
  expect(isInBangladesh({ lat, lng })).toBe(false);
});
