export const PlaceholderAd = (): null => null;
