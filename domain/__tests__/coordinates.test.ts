import { parseCoordinates } from '../coordinates';

const GULSHAN_1 = { lat: expect.closeTo(23.781, 5), lng: expect.closeTo(90.4165, 5) };

test.each([
  '23.781,90.4165',
  ' 23.781 ,  90.4165\n',
  '23.781 90.4165',
  '(23.781, 90.4165)',
  '[23.781; 90.4165]',
  '\u200E23.781, 90.4165.',
  '২৩.৭৮১, ৯০.৪১৬৫',
  '23.781° N, 90.4165° E',
  '23.781n 90.4165e',
  'N 23.781 E 90.4165',
  'Lat: 23.781, Long: 90.4165',
  `23°46'51.6"N 90°24'59.4"E`,
  '23° 46′ 51.6″ N, 90° 24′ 59.4″ E',
  '23°46’51.6”N 90°24’59.4”E',
  "23°46.86'N 90°24.99'E",
])('the written pair %j is read', (typed) => {
  expect(parseCoordinates(typed)).toEqual(GULSHAN_1);
});

test.each(['90.4165, 23.781', '90.4165E 23.781N'])(
  'longitude may come first, as in %s',
  (typed) => {
    expect(parseCoordinates(typed)).toEqual(GULSHAN_1);
  },
);

test.each([
  'geo:23.781,90.4165',
  'geo:23.781,90.4165,12;u=35',
  'geo:0,0?q=23.781,90.4165(Gulshan)',
  'https://www.google.com/maps/@23.781,90.4165,17z',
  'maps.google.com/?q=23.781,90.4165',
  'https://www.google.com/maps/search/?api=1&query=23.781%2C90.4165',
  'https://www.google.com/maps/search/23.781,+90.4165?entry=tts',
  "https://www.google.com/maps/place/23%C2%B046'51.6%22N+90%C2%B024'59.4%22E/",
  'https://maps.apple.com/?ll=23.781,90.4165&q=Gulshan%201',
  'https://www.openstreetmap.org/#map=17/23.781/90.4165',
  'I am here: https://maps.google.com/?q=23.781,90.4165.',
  'https://www.google.com/maps/@23.781,90.4165,17z/%E0%A',
])('the link %s is read', (typed) => {
  expect(parseCoordinates(typed)).toEqual(GULSHAN_1);
});

test.each([
  'https://www.google.com/maps/place/Gulshan+1/@23.79,90.41,15z/data=!4m6!8m2!3d23.781!4d90.4165!16s',
  'https://www.openstreetmap.org/?mlat=23.781&mlon=90.4165#map=15/23.79/90.41',
])('the pin wins over the centre of the view in %s', (typed) => {
  expect(parseCoordinates(typed)).toEqual(GULSHAN_1);
});

test.each([
  ['22.573, 88.364', 22.573, 88.364],
  ['-33.87, 151.21', -33.87, 151.21],
  ['34.6° S, 58.38° W', -34.6, -58.38],
])('the point abroad %s is still read', (typed, lat, lng) => {
  expect(parseCoordinates(typed)).toEqual({ lat, lng });
});

test.each([
  '',
  'mirpur 10',
  '10 12',
  '01812-345678',
  '23.781',
  '23.781, 90.4165, 12.5',
  'from 8.30, 9.15',
  '123.5, 190.5',
  '23.781N 90.4165N',
  `23°76'10"N 90°24'59"E`,
  'geo:0,0?q=Farmgate',
  'https://maps.app.goo.gl/AbC123',
])('%j is no coordinate pair', (typed) => {
  expect(parseCoordinates(typed)).toBeNull();
});

test('a pasted page of numbers is no coordinate pair', () => {
  expect(parseCoordinates('23.781 '.repeat(50_000))).toBeNull();
});
