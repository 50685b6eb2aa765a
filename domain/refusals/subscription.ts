export type SubscriptionRefusal = never;
