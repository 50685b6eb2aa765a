export const places = {
  placeholder: 'Choose a place',
  searchLabel: 'Search for a place',
  searchPlaceholder: 'Place name or coordinates',
  current: 'Use my current location',
  onMap: 'Choose on the map',
  adjust: 'Move the pin or rename it',
  coordinates: 'Use these coordinates',
  recent: 'Recent',
  near: 'Near {{place}}',
  noneTitle: 'No place by that name',
  noneHint:
    'Try a nearby junction, or put a pin on the map. A short map link holds no coordinates, so paste the numbers.',
  pinHint: 'Tap the map to move the pin.',
  label: 'Name of this place',
  labelHint: 'Other riders see this name.',
  use: 'Use this place',
};

export const savedPlaces = {
  title: 'Saved places',
  intro: 'They come first whenever you choose a place, even with no internet.',
  home: 'Home',
  work: 'Work',
  notSet: 'Not set yet',
  add: 'Add another place',
  full: 'You have saved the most places possible. Remove one to add another.',
  name: 'Your name for it',
  nameHint: 'Only you see this, such as “Gym”.',
  place: 'Place',
};

export const refusals = {
  outside_bangladesh: 'That place is outside Bangladesh.',
  label_missing: 'Give this place a name.',
  label_too_long: 'Keep the name within 80 characters.',
  place_missing: 'Choose a place.',
  location_denied:
    'Location is off for Pothmil. Type the place, or allow location in your phone’s settings.',
  location_unknown: 'Your phone can’t tell where you are. Type the place instead.',
};
